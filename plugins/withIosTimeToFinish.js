const { withAppDelegate } = require('expo/config-plugins');
const replaceOnce = require('./replaceOnce');

const METHODS = `  private var timeToFinish = UIBackgroundTaskIdentifier.invalid

  // Unasked, iOS suspends the app within seconds of leaving it, in the middle of an upload.
  @objc private func beginTimeToFinish() {
    endTimeToFinish()
    timeToFinish = UIApplication.shared.beginBackgroundTask(withName: "Finish sending") {
      self.endTimeToFinish()
    }
  }

  @objc private func endTimeToFinish() {
    guard timeToFinish != .invalid else { return }
    UIApplication.shared.endBackgroundTask(timeToFinish)
    timeToFinish = .invalid
  }

`;

const OBSERVERS = `    NotificationCenter.default.addObserver(
      self, selector: #selector(beginTimeToFinish), name: UIApplication.didEnterBackgroundNotification, object: nil)
    NotificationCenter.default.addObserver(
      self, selector: #selector(endTimeToFinish), name: UIApplication.willEnterForegroundNotification, object: nil)

`;

/**
 * Asks iOS for its half minute of running time whenever the app is left. No linked library does.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const swift = mod.modResults;
    swift.contents = replaceOnce(swift.contents, /(?= {2}public override func )/, METHODS);
    swift.contents = replaceOnce(swift.contents, /(?= {4}let delegate = )/, OBSERVERS);
    return mod;
  });
