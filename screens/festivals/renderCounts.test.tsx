import { range, uniq } from 'es-toolkit';
import { buildSet, buildSetCatalog, getFestivalInstant } from '../../test/festivalBuilders';
import { pressControl, renderApp, settleApp } from '../../test/renderApp';
import { useSetState } from './useSetState';

// Each render of a row or block calls this hook once.
jest.mock('./useSetState', () => ({
  useSetState: jest.fn(jest.requireActual('./useSetState').useSetState),
}));

const catalog = buildSetCatalog([
  buildSet('Opener', '18:00-18:40'),
  buildSet('Paper Harbor', '19:00-19:40'),
  buildSet('Velvet Static', '19:30-20:10', 'Stage B'),
  buildSet('Closer', '22:00-23:00'),
]);

function getRenderedSlots() {
  return useSetState.mock.calls.map(([slot]) => slot);
}

describe.each([
  ['Festival', 'festivals/festival-1'],
  ['All stages', 'festivals/festival-1/stages'],
])('%s', (_screenName, path) => {
  test('a pick renders only its own set and the one that it overlaps, once each', async () => {
    await renderApp(path, { catalog, user: {} });
    useSetState.mockClear();

    await pressControl('Add Paper Harbor to my timetable');

    expect(getRenderedSlots().map(slot => slot.artistId)).toEqual([
      'Paper Harbor',
      'Velvet Static',
    ]);
  });

  test('a minute tick renders only the set that starts', async () => {
    jest.setSystemTime(new Date(getFestivalInstant('18:59')));
    await renderApp(path, { catalog });
    useSetState.mockClear();

    await settleApp(() => jest.advanceTimersByTimeAsync(60_000));

    expect(getRenderedSlots().map(slot => slot.artistId)).toEqual(['Paper Harbor']);
  });

  test('renders only the stages near the screen, of 94', async () => {
    const sets = range(94).map(index => buildSet(`Act ${index}`, '19:00-20:00', `Stage ${index}`));

    await renderApp(path, { catalog: buildSetCatalog(sets) });

    const renderedStages = uniq(getRenderedSlots().map(slot => slot.stage));
    expect(renderedStages).toContain('Stage 0');
    expect(renderedStages.length).toBeLessThan(10);
  });
});
