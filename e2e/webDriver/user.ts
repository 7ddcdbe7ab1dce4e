import { By, Key, type WebDriver, type WebElement } from 'selenium-webdriver';

const PATIENCE_MS = 120_000;
/** The app drops a tap that follows a change of screen sooner than a person could. */
const LOOK_MS = 600;

/** What a user does and sees, through WebDriver. Screens under the top one are hidden. */
export class User {
  constructor(readonly driver: WebDriver) {}

  async waitFor<Found>(what: string, look: () => Promise<Found | undefined>): Promise<Found> {
    // An element can go between being found and being asked about.
    const lookAgain = () => look().catch(() => undefined);
    const found = await this.driver.wait(lookAgain, PATIENCE_MS).catch(() => undefined);
    // Thrown here, so that its stack names the step.
    if (!found) throw new Error(`Never saw ${what}`);
    return found;
  }

  find(xpath: string): Promise<WebElement> {
    return this.waitFor(xpath, async () => {
      for (const element of await this.driver.findElements(By.xpath(xpath))) {
        if (await element.isDisplayed()) return element;
      }
      return undefined;
    });
  }

  /** A thumbnail is hidden from assistive technology until its page is stored. */
  see(text: string) {
    return this.find(`//*[text()="${text}" or @aria-label="${text}"][not(@aria-hidden="true")]`);
  }

  async tap(name: string) {
    const named = `starts-with(@aria-label, "${name}") or starts-with(normalize-space(), "${name}")`;
    const enabled = `//*[self::button or @role="button"][not(@aria-disabled="true")][${named}]`;
    await this.find(enabled);
    await this.driver.sleep(LOOK_MS);
    await (await this.find(enabled)).click();
  }

  field(label: string) {
    return this.find(`//input[@aria-label="${label}" or @id=//label[.="${label}"]/@for]`);
  }

  async fill(values: Record<string, string>) {
    for (const [label, text] of Object.entries(values)) {
      await (await this.field(label)).sendKeys(text, Key.TAB);
    }
  }

  async seeValue(label: string, value: string) {
    await this.waitFor(
      `${value} in ${label}`,
      async () => (await (await this.field(label)).getProperty('value')) === value,
    );
  }

  /** WebDriver cannot work the system's file chooser, so the page's next one is answered for it. */
  async import(button: string, name: string, bytes: Buffer) {
    await this.driver.executeScript(
      `const bytes = Uint8Array.from(atob(arguments[1]), (byte) => byte.charCodeAt(0));
       const chosen = new DataTransfer();
       chosen.items.add(new File([bytes], arguments[0]));
       HTMLInputElement.prototype.click = function () {
         delete HTMLInputElement.prototype.click;
         this.files = chosen.files;
         this.dispatchEvent(new Event('change'));
       };`,
      name,
      bytes.toString('base64'),
    );
    await this.tap(button);
  }
}
