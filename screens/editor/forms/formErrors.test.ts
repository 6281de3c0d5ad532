import { performanceForm } from './definitions/performanceForm';
import { listFields } from './fieldDescriptors';
import { findFieldByApiPath } from './formErrors';

test.each([
  ['title', 'title'],
  ['venueId', 'venue'],
  ['lineup.12.artistId', 'lineup.12.artist'],
  ['lineup.12.order', 'lineup'],
  ['lineup', 'lineup'],
  ['festivalDate', undefined],
])('maps the server’s %s to the field %s', (apiPath, expectedName) => {
  expect(findFieldByApiPath(listFields(performanceForm.items), apiPath)?.name).toBe(expectedName);
});
