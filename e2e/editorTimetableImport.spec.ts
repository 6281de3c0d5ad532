import { editorFixtures } from './support/editorConsole';
import { test as baseTest, expect } from './support/fixtures';

const HEADER = 'artist,stage,day,start,end';

const test = baseTest.extend({
  ...editorFixtures,
  festival: async ({ backend }, provide) => provide(await backend.createFestival('Import Fields')),
  previewLines: ({ backend, editor, festival, phone }, provide) =>
    provide(async lines => {
      await phone.launchApp(`editor/festival/form?entityId=${festival.id}`, {
        account: backend.editor,
      });
      await phone.getButton('Paste a timetable').click();
      await editor.fillInputs({ Timetable: lines.join('\n') });
      await phone.getButton('Preview').click();
    }),
});

test('previews a moved set with its old time', async ({
  backend,
  festival,
  phone,
  previewLines,
}) => {
  await backend.importTimetable(festival, ['Tide Tables,Main,Friday,19:00,20:00']);

  await previewLines([HEADER, 'Tide Tables,Main,Friday,7:30 PM,8.30pm']);

  await expect(phone.getByText(/^Was .* 19:00–20:00 · Main$/)).toBeVisible();
});

test('applies the valid rows when the editor skips an invalid one', async ({
  phone,
  previewLines,
}) => {
  await previewLines([HEADER, 'Tide Tables,Main,Friday,19:00,20:00', 'Late Call,Main,Friday,TBC,']);
  await expect(phone.getByText(/^Line 3: .*“TBC”/)).toBeVisible();

  await phone.getButton('Skip 1 row and apply').click();

  await expect(phone.getByText('Timetable saved: 1 added, 0 changed, 0 removed')).toBeVisible();
});

test('names the column that the header lacks', async ({ phone, previewLines }) => {
  await previewLines(['artist,day,start', 'Tide Tables,Friday,19:00']);

  await expect(phone.getByText('has no stage column')).toBeVisible();
});

test('shows imported stages in the festival form that stayed open', async ({
  phone,
  previewLines,
}) => {
  await previewLines([HEADER, 'Tide Tables,Orchard,Friday,19:00,20:00']);

  await phone.getButton('Apply').click();

  await expect(phone.getButton('Remove Orchard')).toBeVisible();
});
