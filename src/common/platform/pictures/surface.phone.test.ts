import { Platform } from 'react-native';
import { phoneRig } from '../../../../test/contract/phoneRig';
import { until } from '../../../../test/contract/rig';
import { phone, setAppState } from '../../../../test/phone/phone';

test.each(['linkProgram', 'texImage2D', 'drawArrays', 'readPixels'])(
  'leaving the app at %s blocks nothing, and the same pixels come on return',
  async (call) => {
    const rig = phoneRig();
    async function sample() {
      const photo = await rig.platform.pixels.open(await rig.sample('gps.jpg'));
      return photo.sample([0, 0, 400, 300], 8, 6).finally(photo.close);
    }
    const undisturbed = await sample();

    phone.leavesAtGlCall = call;
    const sampling = sample();
    // Android draws on.
    if (Platform.OS === 'ios') await until(() => phone.appState === 'background');
    expect(phone.freezes).toEqual([]);
    setAppState('active');
    expect(await sampling).toEqual(undisturbed);
    await until(() => phone.imagesInMemory === 0);
  },
);
