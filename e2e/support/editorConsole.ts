import { expect } from '@playwright/test';

/** Drives the editor console's forms and sheets in `page`. */
function createEditorConsole(page, phone) {
  const sheet = page.getByRole('dialog');
  const getInput = label => page.getByRole('textbox', { name: label, exact: true });
  const getSelect = label => phone.getButton(new RegExp(`^${label}: `));
  const getSheetButton = name =>
    sheet.getByRole('button', { name, exact: typeof name === 'string' });

  async function answerSheet(buttonName) {
    const button = getSheetButton(buttonName);
    await button.click();
    await expect(button).toBeHidden();
  }

  async function fillInputs(textsByLabel, container = page) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await container.getByRole('textbox', { name: label, exact: true }).fill(text);
    }
  }

  async function searchPicker(label, searchText) {
    await getSelect(label).click();
    await sheet.getByRole('searchbox').fill(searchText);
  }

  return {
    sheet,
    getInput,
    getSelect,
    answerSheet,
    fillInputs,
    searchPicker,
    togglePublished: () => page.getByRole('switch', { name: 'Published', exact: true }).click(),
    saveForm: () => phone.getButton(/^Save /).click(),

    /** Enters `value`, a date or a time, in the first picker that the field `label` opens. */
    async pickDateOrTime(label, value) {
      await getSelect(label).click();
      await sheet.getByRole('textbox').fill(value);
      await answerSheet('Done');
    },

    async pickEntity(label, title) {
      await searchPicker(label, title);
      await sheet.getByText(title, { exact: true }).click();
      await expect(sheet).toBeHidden();
    },

    async createInPicker(label, name, textsByLabel = {}) {
      await searchPicker(label, name);
      await getSheetButton(/^Add “/).click();
      await fillInputs(textsByLabel, sheet);
      await answerSheet(/^Create /);
    },

    async pasteRows(pluralNoun, text) {
      await phone.getButton(`Paste ${pluralNoun}`).click();
      await sheet.getByRole('textbox').fill(text);
      await answerSheet(/^Add/);
    },

    async uploadImage(buttonName, file) {
      await phone.getButton(buttonName).click();
      const fileChooser = page.waitForEvent('filechooser');
      await getSheetButton('Choose from this phone').click();
      await (await fileChooser).setFiles(file);
    },
  };
}

export const editorFixtures = {
  editor: ({ page, phone }, provide) => provide(createEditorConsole(page, phone)),
  openForm: ({ backend, phone }, provide) =>
    provide((entityType, entity) =>
      phone.launchApp(`editor/${entityType}/form${entity ? `?entityId=${entity.id}` : ''}`, {
        account: backend.editor,
      }),
    ),
};
