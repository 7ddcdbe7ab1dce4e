import { useNavigation } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import type { DraftRef } from '../../common/drafts/pages';
import { pageProblemText } from '../../common/format/pageProblem';
import type { Picture } from '../../common/interfaces/pictures';
import { strings } from '../../common/strings';
import type { Action } from '../../components/Button';
import type { CameraHandle } from '../../components/CameraView.types';
import type { Question } from '../../components/Dialog';
import { useServices } from '../shared/services';

interface Options {
  draft: DraftRef;
  camera: RefObject<CameraHandle | null>;
  /** The page that the next picture replaces. The new page has a new id, which ends the retake. */
  retakeId: string | undefined;
  ask(question: Question): void;
}

interface AddPages {
  shoot(): Promise<void>;
  /** Resolves once the camera has finished every shot. Storing them may take longer. */
  shotsTaken(): Promise<unknown>;
  importPictures(): Promise<void>;
  openSettings(): Promise<void>;
  showMessage(title: string, body: string, actions?: Action[]): void;
}

/** Brings pictures from the camera and the gallery into a draft, and tells what went wrong. */
export function useAddPages({ draft, camera, retakeId, ask }: Options): AddPages {
  const { pages, platform } = useServices();
  const words = strings().capture;
  const { gallery, device, snackbar } = platform;
  const navigation = useNavigation();
  const lastShot = useRef<Promise<unknown>>(Promise.resolve());

  function showMessage(title: string, body: string, actions?: Action[]): void {
    // A long import can end after Done, and a phone shows no dialog for a covered screen.
    if (navigation.isFocused()) ask({ title, body, actions, cancelLabel: strings().ok });
    else snackbar.show(body);
  }

  async function shootOrRetake(take: () => Promise<Picture>): Promise<void> {
    const [problem] = await (retakeId
      ? pages.retake(draft, retakeId, take)
      : pages.shoot(draft, take));
    if (problem) snackbar.show(pageProblemText(problem));
  }

  async function add(pictures: Picture[]): Promise<void> {
    const [first, ...others] = pictures;
    if (retakeId && first) {
      others.forEach((picture) => picture.release());
      return shootOrRetake(async () => first);
    }
    const problems = await pages.add(draft, pictures);
    if (problems.length > 0)
      showMessage(words.leftOutTitle, problems.map(pageProblemText).join('\n\n'));
  }

  async function openSettings(): Promise<void> {
    if (!(await device.openSettings())) showMessage(words.allowTitle, words.allowSteps);
  }

  return {
    openSettings,
    showMessage,
    shotsTaken: () => lastShot.current,

    async shoot() {
      const takePicture = camera.current?.takePicture;
      if (!takePicture) return;
      await shootOrRetake(() => {
        const shot = takePicture();
        lastShot.current = Promise.allSettled([shot]);
        return shot;
      });
    },

    async importPictures() {
      const pagesLeft = retakeId ? 1 : pages.pagesLeft(draft.id);
      if (pagesLeft < 1) return snackbar.show(strings().pageProblems.pageLimit);
      const result = await gallery.pick(pagesLeft);
      if (result.outcome === 'picked') await add(result.pictures);
      if (result.outcome === 'unreadable') showMessage(words.leftOutTitle, words.galleryUnreadable);
      if (result.outcome === 'denied') {
        ask({
          title: words.galleryDeniedTitle,
          body: words.galleryDeniedBody,
          actions: [{ label: words.openSettings, onPress: () => void openSettings() }],
        });
      }
    },
  };
}
