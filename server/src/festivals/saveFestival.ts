import { eq } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { assertReferencesExist } from '../catalog/assertReferencesExist.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { isAnyOf } from '../database/conditions.ts';
import { createValidationError } from '../http/errors.ts';
import { findPerformances } from '../performances/queries.ts';
import type { Performance } from '../performances/schemas.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import { venues } from '../venues/tables.ts';
import { formatFestivalDayTitle, isWithinFestival } from './festivalDays.ts';
import type { Festival, FestivalInput } from './schemas.ts';
import { festivals } from './tables.ts';

export async function saveFestival(
  write: CatalogWrite,
  id: string,
  input: FestivalInput,
  previous?: Festival,
): Promise<void> {
  const { transaction, updatedAt } = write;
  await assertReferencesExist(transaction, venues, { venueId: input.venueId });
  const festival = { ...input, id, updatedAt, stages: uniq(input.stages) };
  await transaction
    .insert(festivals)
    .values(festival)
    .onConflictDoUpdate({ target: festivals.id, set: festival });
  if (!previous) {
    return;
  }
  for (const day of await findPerformances(transaction, {
    where: eq(performances.festivalId, id),
  })) {
    await updateDay(write, day, previous, festival);
    await renameStages(write, day, previous, festival);
  }
}

/** Carries a new name or venue over to `day`, unless an editor gave the day its own. */
async function updateDay(
  { transaction, updatedAt }: CatalogWrite,
  day: Performance,
  previous: Festival,
  festival: Festival,
): Promise<void> {
  const festivalDate = day.festivalDate ?? festival.startDate;
  if (!isWithinFestival(festivalDate, festival)) {
    const field = festivalDate < festival.startDate ? 'startDate' : 'endDate';
    throw createValidationError({
      [field]: `“${day.title}” would be outside these dates. Move or delete that day first.`,
    });
  }
  const hasDefaultTitle = day.title === formatFestivalDayTitle(previous.name, festivalDate);
  await transaction
    .update(performances)
    .set({
      title: hasDefaultTitle ? formatFestivalDayTitle(festival.name, festivalDate) : day.title,
      venueId: day.venueId === previous.venueId ? festival.venueId : day.venueId,
      updatedAt,
    })
    .where(eq(performances.id, day.id));
}

/** A new name at a removed stage's index is a rename. Otherwise a stage with slots must stay. */
async function renameStages(
  { transaction }: CatalogWrite,
  day: Performance,
  previous: Festival,
  festival: Festival,
): Promise<void> {
  for (const removedStage of difference(previous.stages, festival.stages)) {
    const slotIds = day.lineup.filter(slot => slot.stage === removedStage).map(slot => slot.id);
    if (slotIds.length === 0) {
      continue;
    }
    const stage = festival.stages[previous.stages.indexOf(removedStage)];
    if (!stage || previous.stages.includes(stage)) {
      throw createValidationError({
        stages: `“${removedStage}” still has sets. Move or remove them first.`,
      });
    }
    await transaction.update(lineupSlots).set({ stage }).where(isAnyOf(lineupSlots.id, slotIds));
  }
}
