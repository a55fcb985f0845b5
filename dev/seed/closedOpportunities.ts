import { countPeriodDays, findPeriod } from '@/utils/periods';

import type { DemoCustomerName } from './customers';
import { getRelativeDate } from './dates';
import { createOpportunities, type DemoOpportunity } from './opportunities';
import type { DemoCompany } from './seedCompany';

/** How far back the rows keep their pace. */
export const SALES_HISTORY_DAYS = 184;
// These closes never fall before the current quarter, so that Home has results on its first day too.
const MAX_LATEST_CLOSE_DAYS = 3;

type ClosedRow = [title: string, DemoCustomerName, amount: string, daysAgo: number, lostReason?: string];

// Each rep wins at a steady rate. On any date, Maya and Tom are on pace, and Lucía and Ben are behind it.
const CLOSED_ROWS: ClosedRow[] = [
  ['Freezer alarms', 'Cobalt Foods', '9000', 1],
  ['Excavator trackers', 'Everest Build', '12600', 8],
  ['Delivery van sensors', 'Cobalt Foods', '14400', 19],
  ['Depot pilot', 'Borealis Logistics', '31000', 31],
  ['Site gate readers', 'Everest Build', '10800', 55],
  ['Driver ID tags', 'Borealis Logistics', '13500', 68],
  ['Priority support', 'Cobalt Foods', '12000', 82],
  ['Site cameras', 'Everest Build', '42900', 112],
  ['Trailer trackers', 'Borealis Logistics', '55400', 158],

  ['Yard sensors', 'Kestrel Energy', '26000', 2],
  ['Delivery van trackers', 'Summit Outfitters', '33600', 15],
  ['Control room dashboard', 'Kestrel Energy', '24000', 35],
  ['Stockroom sensors', 'Summit Outfitters', '22900', 50],
  ['Service fleet trackers', 'Kestrel Energy', '38400', 63],
  ['Loading bay cameras', 'Summit Outfitters', '15600', 84],
  ['Wind farm gates', 'Kestrel Energy', '81600', 118],
  ['Warehouse readers', 'Summit Outfitters', '64800', 165],

  ['Vaccine transport sensors', 'Meridian Pharma', '7200', 3],
  ['Green coffee sensors', 'Café Montaña Roasters', '16200', 17],
  ['Clean room monitoring', 'Meridian Pharma', '27300', 33],
  ['Courier trackers', 'Meridian Pharma', '36500', 52],
  ['Wholesale van trackers', 'Café Montaña Roasters', '26600', 74],
  ['Cold room sensors', 'Meridian Pharma', '72000', 108],
  ['Plant gate readers', 'Meridian Pharma', '58800', 152],

  ['Chassis trackers', 'Tidewater Freight', '4800', 6],
  ['Dispatch dashboard', 'Tidewater Freight', '17400', 41],
  ['Terminal gate reader', 'Tidewater Freight', '14600', 70],
  ['Drayage pilot', 'Tidewater Freight', '28000', 130],

  ['Mill truck tracking', 'Magnolia Textiles', '14400', 3],
  ['Produce cooler sensors', 'Redbud Markets', '24000', 21],
  ['Dye house sensors', 'Magnolia Textiles', '27600', 44],
  ['Grocery van trackers', 'Redbud Markets', '32400', 66],
  ['Mill gate cameras', 'Magnolia Textiles', '46800', 104],
  ['Distribution center gates', 'Redbud Markets', '61200', 150],

  ['Bus tracking', 'Pinewood Schools', '16000', 3, 'No budget'],
  ['Barn sensors', 'Lakeside Dairy', '8100', 5, 'Price'],
  ['Forklift tracking', 'Atlas Steel', '19200', 9, 'Price'],
  ['Valet gate readers', 'Juniper Hotels', '14400', 26, 'Chose a competitor'],
  ['Nursery van trackers', 'Willow Garden Centers', '6000', 38, 'No response'],
  ['Press room sensors', 'Orion Print Works', '11700', 47, 'Price'],
  ['Panel yard cameras', 'Gulf Coast Solar', '23400', 58, 'Bad timing'],
  ['Log truck trackers', 'Norrland Timber', '28800', 77, 'Chose a competitor'],
  ['Tugboat tracking', 'Harbor Marine', '21000', 125, 'Price'],
];

function buildOpportunity(row: ClosedRow, elapsedQuarterDays: number): DemoOpportunity {
  const [title, customerName, amount, plannedDaysAgo, lostReason] = row;
  const daysAgo =
    plannedDaysAgo <= MAX_LATEST_CLOSE_DAYS
      ? Math.min(plannedDaysAgo, elapsedQuarterDays - 1)
      : plannedDaysAgo;
  // The remainder varies the length of the sale.
  const earlierStages = { Discovery: daysAgo + 24 + (daysAgo % 13), Proposal: daysAgo + 15 };
  const lastStages: DemoOpportunity['daysAgoByStageName'] = lostReason
    ? { Lost: daysAgo }
    : { Negotiation: daysAgo + 6, Won: daysAgo };
  return {
    ...{ title, customerName, amount, lostReason },
    expectedClose: getRelativeDate(-daysAgo),
    daysAgoByStageName: { ...earlierStages, ...lastStages },
  };
}

export function seedClosedOpportunities(demo: DemoCompany): Promise<void> {
  const today = getRelativeDate(0);
  const { elapsedDays } = countPeriodDays(findPeriod('quarter', today), today);
  return createOpportunities(
    demo,
    CLOSED_ROWS.map((row) => buildOpportunity(row, elapsedDays)),
  );
}
