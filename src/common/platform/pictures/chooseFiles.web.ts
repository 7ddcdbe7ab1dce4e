/** Opens the browser's file chooser, and gives nothing if the user backs out. Call from a tap. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const chooser = Object.assign(document.createElement('input'), options, {
      type: 'file',
      hidden: true,
    });
    chooser.oncancel = chooser.onchange = (): void => {
      chooser.remove();
      resolve(Array.from(chooser.files ?? []));
    };
    // Safari sends no events to an input outside the document.
    document.body.append(chooser);
    chooser.click();
  });
}
