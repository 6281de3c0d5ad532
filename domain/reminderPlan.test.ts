import fc from 'fast-check';
import { buildNamedSlot, buildTrackedTarget, getFestivalInstant } from '../test/festivalBuilders';
import { MAX_SCHEDULED_COUNT, planReminders } from './reminderPlan';

const target = buildTrackedTarget(buildNamedSlot('A', '19:00-19:40'));
const dueNotification = { id: 'A', fireAt: getFestivalInstant('18:50') };

test('leaves a due notification that the system has not delivered', () => {
  expect(planReminders([target], [dueNotification], getFestivalInstant('18:55'))).toEqual({
    reminders: [],
    obsoleteNotificationIds: [],
  });
});

test('cancels an undelivered notification once its set has ended', () => {
  const plan = planReminders([target], [dueNotification], getFestivalInstant('19:40'));

  expect(plan.obsoleteNotificationIds).toEqual(['A']);
});

test('cancels an undelivered notification whose reminder was removed', () => {
  const targets = [{ ...target, leadMin: null }];

  const plan = planReminders(targets, [dueNotification], getFestivalInstant('18:55'));

  expect(plan.obsoleteNotificationIds).toEqual(['A']);
});

test.each([
  ['has no reminder', { leadMin: null }, 5],
  ['is suspended', { suspendedScope: 'target' }, undefined],
  ['is on another day', { performanceId: 'festival-day-0' }, undefined],
])('derives the stage move when the previous pick %s', (_case, fields, expectedGapMinutes) => {
  const nextTarget = buildTrackedTarget(buildNamedSlot('B', '19:45-20:30', 'Stage B'));

  const plan = planReminders(
    [{ ...target, ...fields }, nextTarget],
    [],
    getFestivalInstant('12:00'),
  );

  expect(plan.reminders.at(-1).stageMove?.gapMinutes).toBe(expectedGapMinutes);
});

describe('for any targets that changed since an earlier plan', () => {
  const targetFields = fc.record({
    startMinute: fc.nat(600),
    leadMin: fc.constantFrom(5, 10, 15, 30, null),
    suspendedScope: fc.constantFrom(null, null, null, null, 'target'),
  });
  const scenarios = fc
    .tuple(
      fc.array(fc.tuple(targetFields, fc.option(targetFields, { freq: 2 })), {
        maxLength: 140,
        size: 'max',
      }),
      fc.nat(200),
    )
    .map(([rows, elapsedMinutes]) => {
      const earlierTargets = rows.map(([fields], index) => buildTarget(fields, index));
      const targets = rows.map(([fields, edits], index) => buildTarget(edits ?? fields, index));
      const scheduled = planReminders(earlierTargets, [], getFestivalInstant('11:00')).reminders;
      const now = getFestivalInstant(`11:${elapsedMinutes}`);
      return { targets, scheduled, now, plan: planReminders(targets, scheduled, now) };
    });

  function buildTarget({ startMinute, ...fields }, index) {
    const slot = buildNamedSlot(`slot-${index}`, `12:${startMinute}-13:${startMinute}`);
    return buildTrackedTarget(slot, fields);
  }

  function applyPlan({ scheduled, plan }) {
    const removedIds = [...plan.obsoleteNotificationIds, ...plan.reminders.map(({ id }) => id)];
    return [...scheduled.filter(({ id }) => !removedIds.includes(id)), ...plan.reminders];
  }

  function getExpectedFireAt({ startAt, leadMin, suspendedScope }) {
    return leadMin && !suspendedScope
      ? new Date(Date.parse(startAt) - leadMin * 60_000).toISOString()
      : null;
  }

  function assertProperty(predicate) {
    fc.assert(fc.property(scenarios, predicate), { seed: 20270521, numRuns: 60 });
  }

  test('the system never holds more than its limit', () => {
    assertProperty(scenario => {
      expect(applyPlan(scenario).length).toBeLessThanOrEqual(MAX_SCHEDULED_COUNT);
    });
  });

  test('every notification fires at the start of its target minus the lead', () => {
    assertProperty(scenario => {
      for (const { id, fireAt } of applyPlan(scenario)) {
        expect(fireAt).toBe(getExpectedFireAt(scenario.targets.find(target => target.id === id)));
      }
    });
  });

  test('the earliest future reminders fill the remaining capacity', () => {
    assertProperty(scenario => {
      const { targets, now, plan } = scenario;
      const dueCount = applyPlan(scenario).filter(({ fireAt }) => fireAt <= now).length;
      const futureTimes = targets.map(getExpectedFireAt).filter(fireAt => fireAt && fireAt > now);

      expect(plan.reminders.map(({ fireAt }) => fireAt)).toEqual(
        futureTimes.sort().slice(0, MAX_SCHEDULED_COUNT - dueCount),
      );
    });
  });

  test('planning again changes nothing', () => {
    assertProperty(scenario => {
      expect(planReminders(scenario.targets, applyPlan(scenario), scenario.now)).toEqual({
        reminders: scenario.plan.reminders,
        obsoleteNotificationIds: [],
      });
    });
  });
});
