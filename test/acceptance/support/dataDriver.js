/** Returns functions that use the Your data screen of an open preview. */
export function createDataDriver({ page, phone }) {
  const pressButton = (name) => phone.getByRole('button', { name }).click();
  const confirmDialog = (name) => phone.getByRole('alertdialog').getByRole('button', { name }).click();

  return {
    pressButton,
    confirmDialog,
    async openYourData() {
      await phone.getByRole('tab', { name: 'Profiles' }).click();
      await pressButton(/^Your data/);
    },
    /** Presses the row called rowName and picks a file that holds bytes. */
    async pickFile(rowName, bytes) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(rowName)]);
      await fileChooser.setFiles({
        name: 'picked.jsonl', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes),
      });
    },
  };
}
