import { range } from 'es-toolkit';

import { addCalendarDays, toCalendarDate } from '@/domain/calendarDate';
import { toToolLine } from '@/domain/custody/custodyState';

import { addSchedule, toInspectionLine } from './inspections';
import { addRental, createCompletionPayload, startRepair } from './repairs';
import { createTagId } from './tags';
import { addTool } from './testCompany';

const INSPECTIONS_PER_WORKDAY = 7;

/**
 * Makes `tools`, which are from `addLargeCatalog`, use the optional features that Home shows. One tool in ten is a
 * loan if somebody holds it, and a fifth of the loans are due. One in a hundred is rented. One in five reports its
 * tag's battery, and a fiftieth of those are low. The category Testing is inspected every six months.
 */
export function addFeatureUsage(company, tools) {
  const getDate = (dayCount) => addCalendarDays(toCalendarDate(company.now), dayCount);
  const scheduleId = addSchedule(company, { categoryName: 'Testing' }).id;
  tools.forEach(({ id, holderUserId, category, bleTagId }, index) => {
    const updateTool = (changes) => company.updateRecord('tools', id, changes);
    if (holderUserId && index % 10 === 0) updateTool({ dueDate: getDate(((index / 10) % 15) - 2) });
    if (index % 100 === 1) updateTool({ rentalVendor: 'Acme Rents', offRentDate: getDate(index % 29) });
    if (index % 5 === 2)
      updateTool({
        bleTagId: bleTagId ?? createTagId(index),
        bleBatteryMillivolts: index % 250 === 2 ? 2400 : 2900,
      });
    if (category === 'Testing')
      updateTool({ inspectionStates: [{ scheduleId, passDate: getDate(-(index % 180)), failDate: null }] });
  });
}

/** Returns a function that adds one workday's history of those features: some inspections, a repair and a rental. */
export function createFeatureWorkday(company) {
  const schedule = addSchedule(company, { categoryName: 'Slings' });
  const inspectedTools = range(INSPECTIONS_PER_WORKDAY).map(() => addTool(company, { category: 'Slings' }));
  const repairedTool = addTool(company);
  return () => {
    const date = toCalendarDate(company.now);
    const lines = inspectedTools.map(({ id }) => toInspectionLine(company.getRecord('tools', id), schedule));
    company.runOperation('foreman', 'recordInspections', { date: addCalendarDays(date, -1), lines });
    const repairKey = startRepair(company, repairedTool.id, { dueDate: addCalendarDays(date, 7) });
    company.runOperation('warehouse', 'completeRepair', createCompletionPayload(repairKey));
    company.runOperation(
      'warehouse',
      'returnToVendor',
      toToolLine(addRental(company, { offRentDate: date })),
    );
  };
}
