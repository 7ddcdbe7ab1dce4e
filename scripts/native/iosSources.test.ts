import { checkIosSources, missingPurposeStrings, quotedImports } from './iosSources';

const reactHeaders = new Set(['RCTConvert.h', 'UIView+React.h']);
const library = (text) => [{ file: 'picker/ios/Picker.m', text }];

test('a quoted React import is found, but not a guarded one or an own header', () => {
  expect(
    quotedImports(library('#import "Picker.h"\n#import "UIView+React.h"'), reactHeaders),
  ).toEqual(['picker/ios/Picker.m imports "UIView+React.h": patch it to <React/UIView+React.h>.']);
  const guarded = `#if __has_include(<React/RCTConvert.h>)
#import <React/RCTConvert.h>
#else
#import "RCTConvert.h"
#endif`;
  expect(quotedImports(library(guarded), reactHeaders)).toEqual([]);
});

test('linked code that can ask for a permission needs its purpose string', () => {
  const sources = library('[CLLocationManager locationServicesEnabled]');
  expect(missingPurposeStrings(sources, {})).toEqual([
    'picker/ios/Picker.m needs NSLocationWhenInUseUsageDescription in app.json.',
  ]);
});

test('the installed libraries have neither fault', async () => {
  expect(await checkIosSources()).toEqual([]);
}, 60_000);
