import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { compact, groupBy, union, uniq } from 'es-toolkit';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { isAnyOf } from '../database/conditions.ts';
import { HttpError } from '../http/errors.ts';
import { deleteLineupSlots, upsertLineupSlots } from '../performances/queries.ts';
import type { LineupSlot } from '../performances/schemas.ts';
import { lineupSlots, performances } from '../performances/tables.ts';
import { formatFestivalDayTitle, getFestivalDate } from './festivalDays.ts';
import type { ZonedFestival } from './queries.ts';
import { MAX_STAGE_COUNT } from './schemas.ts';
import { festivals } from './tables.ts';

export type FestivalSlot = Omit<LineupSlot, 'performanceId'>;

/**
 * Stores each of `savedSlots` under the performance of its festival day, and deletes
 * `removedSlotIds`. Missing days and stages are created, and each affected day spans its slots.
 * The caller has checked that the slots start within the festival's dates.
 */
export async function saveFestivalSlots(
  write: CatalogWrite,
  festival: ZonedFestival,
  savedSlots: FestivalSlot[],
  removedSlotIds: string[],
): Promise<void> {
  const { transaction } = write;
  const previousOwners = await transaction
    .selectDistinct({ id: lineupSlots.performanceId })
    .from(lineupSlots)
    .where(isAnyOf(lineupSlots.id, [...savedSlots.map(slot => slot.id), ...removedSlotIds]));
  const affectedDayIds = previousOwners.map(owner => owner.id);

  await deleteLineupSlots(transaction, removedSlotIds);
  const slotsByDate = groupBy(savedSlots, slot => getFestivalDate(slot.startAt, festival.timeZone));
  for (const [festivalDate, slots] of Object.entries(slotsByDate)) {
    const performanceId = await findOrCreateDay(write, festival, festivalDate);
    await upsertLineupSlots(
      transaction,
      slots.map(slot => ({ ...slot, performanceId })),
    );
    affectedDayIds.push(performanceId);
  }

  await addMissingStages(write, festival, compact(savedSlots.map(slot => slot.stage)));
  await updateDaySpans(write, affectedDayIds);
  await write.markChanged('performance', uniq(affectedDayIds));
}

async function findOrCreateDay(
  { transaction, updatedAt }: CatalogWrite,
  festival: ZonedFestival,
  festivalDate: string,
): Promise<string> {
  const [existingDay] = await transaction
    .select({ id: performances.id })
    .from(performances)
    .where(
      and(eq(performances.festivalId, festival.id), eq(performances.festivalDate, festivalDate)),
    );
  if (existingDay) {
    return existingDay.id;
  }
  const id = randomUUID();
  await transaction.insert(performances).values({
    id,
    title: formatFestivalDayTitle(festival.name, festivalDate),
    type: 'festival',
    status: 'scheduled',
    venueId: festival.venueId,
    // updateDaySpans replaces both times once the day has its slots.
    startAt: `${festivalDate}T00:00:00Z`,
    endAt: `${festivalDate}T23:59:00Z`,
    priceText: '',
    festivalId: festival.id,
    festivalDate,
    published: festival.published,
    updatedAt,
  });
  return id;
}

async function addMissingStages(
  write: CatalogWrite,
  festival: ZonedFestival,
  usedStages: string[],
): Promise<void> {
  const stages = union(festival.stages, usedStages);
  if (stages.length > MAX_STAGE_COUNT) {
    throw new HttpError(
      422,
      'too_many_stages',
      `A festival can have at most ${MAX_STAGE_COUNT} stages.`,
    );
  }
  if (stages.length > festival.stages.length) {
    await write.transaction
      .update(festivals)
      .set({ stages, updatedAt: write.updatedAt })
      .where(eq(festivals.id, festival.id));
    await write.markChanged('festival', [festival.id]);
  }
}

/** A day without slots keeps its times. */
async function updateDaySpans(
  { transaction, updatedAt }: CatalogWrite,
  dayIds: string[],
): Promise<void> {
  const daySlots = sql`lineup_slots where performance_id = performances.id`;
  await transaction
    .update(performances)
    .set({
      startAt: sql`coalesce((select min(lineup_slots.start_at) from ${daySlots}), start_at)`,
      endAt: sql`coalesce((select max(lineup_slots.end_at) from ${daySlots}), end_at)`,
      updatedAt,
    })
    .where(isAnyOf(performances.id, dayIds));
}
