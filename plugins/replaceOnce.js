/**
 * Fails when a new Expo template no longer has the text, so that no edit is lost unnoticed.
 * @param {string} text
 * @param {RegExp} pattern
 * @param {string} replacement
 * @returns {string}
 */
module.exports = function replaceOnce(text, pattern, replacement) {
  if (!pattern.test(text)) {
    throw new Error(`Nothing matches ${pattern}. Start afresh: npm run -s native -- generate`);
  }
  return text.replace(pattern, replacement);
};
