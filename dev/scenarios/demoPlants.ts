import type { CareType } from '../../src/utils/domain/care/careLog';
import type { PlantFields } from '../../src/utils/domain/plants/plant';
import { DEMO_IMAGES } from './demoImages';

interface DemoFollowUp {
  /** Counted from the log. */
  dayCount: number;
  isRepeating?: boolean;
}

export interface DemoPlant {
  name: string;
  fields: Partial<PlantFields>;
  intervals: [
    spring: number | null,
    summer: number | null,
    autumn: number | null,
    winter: number | null,
  ];
  ownedDayCount: number;
  statusAgeDays?: number;
  /** Negative for an overdue plant. Ignored while the season has no interval. */
  dueInDays: number;
  otherCare: [type: CareType, ageDays: number, note: string, followUp?: DemoFollowUp][];
  images: number[];
}

export const DEMO_PLANTS: DemoPlant[] = [
  {
    name: 'Mammillaria hahniana',
    fields: { source: 'nursery', priceAmount: 900, location: 'Balcony' },
    intervals: [14, 10, 21, 45],
    ownedDayCount: 820,
    dueInDays: -1,
    otherCare: [['repotting', 640, '11 cm clay pot']],
    images: DEMO_IMAGES.mammillaria,
  },
  {
    name: 'Haworthiopsis fasciata',
    fields: { source: 'shop', priceAmount: 400, location: 'East window' },
    intervals: [10, 21, 10, 30],
    ownedDayCount: 610,
    dueInDays: -3,
    otherCare: [
      ['repotting', 300, 'Removed two offsets'],
      ['pesticide', 10, 'Mealybugs', { dayCount: 10 }],
    ],
    images: DEMO_IMAGES.haworthiopsis,
  },
  {
    name: 'Echeveria',
    fields: { variety: "'Lola'", source: 'market', priceAmount: 650, location: 'Balcony' },
    intervals: [10, 7, 14, 28],
    ownedDayCount: 440,
    dueInDays: 0,
    otherCare: [
      ['repotting', 200, '9 cm clay, pumice'],
      ['leaf_propagation', 75, 'Three leaves'],
      ['fertilizing', 6, 'Half strength', { dayCount: 14, isRepeating: true }],
    ],
    images: DEMO_IMAGES.echeveria,
  },
  {
    name: 'Agave titanota',
    fields: { source: 'online', priceAmount: 3800, location: 'Patio', reminderEnabled: true },
    intervals: [14, 7, 21, 40],
    ownedDayCount: 400,
    dueInDays: 4,
    otherCare: [
      ['pesticide', 2, 'Against mites', { dayCount: 7 }],
      ['fertilizing', 120, 'Slow release'],
    ],
    images: DEMO_IMAGES.agave,
  },
  {
    name: 'Lithops lesliei',
    fields: {
      source: 'online',
      priceAmount: 550,
      location: 'Shelf 1',
      status: 'dormant',
      fieldNumber: 'C 036',
      locality: 'Near Warrenton',
      notes: 'Keep dry until the old leaves are papery.',
    },
    intervals: [21, null, 14, null],
    ownedDayCount: 370,
    dueInDays: 11,
    otherCare: [],
    images: DEMO_IMAGES.lithops,
  },
  {
    name: 'Astrophytum asterias',
    fields: { source: 'market', priceAmount: 1800, location: 'Shelf 1' },
    intervals: [14, 10, 21, null],
    ownedDayCount: 300,
    dueInDays: 7,
    otherCare: [['repotting', 2, 'Mineral mix']],
    images: DEMO_IMAGES.astrophytum,
  },
  {
    name: 'Aeonium',
    fields: {
      variety: "'Zwartkop'",
      source: 'nursery',
      priceAmount: 1200,
      location: 'Patio',
      reminderEnabled: true,
    },
    intervals: [14, 30, 10, 10],
    ownedDayCount: 240,
    dueInDays: 8,
    otherCare: [['fertilizing', 32, 'Quarter strength']],
    images: DEMO_IMAGES.aeonium,
  },
  {
    name: 'Pachyphytum oviferum',
    fields: { source: 'other', location: 'Tray 2', status: 'propagating' },
    intervals: [7, 10, 7, 14],
    ownedDayCount: 130,
    dueInDays: 2,
    otherCare: [
      ['leaf_propagation', 130, 'From a swapped leaf'],
      ['pesticide', 10, 'Mealybugs', { dayCount: 10 }],
    ],
    images: DEMO_IMAGES.pachyphytum,
  },
];

/** Gives the demo a loss with a cause, and a name that was owned before. */
export const DEAD_DEMO_PLANT: DemoPlant = {
  name: 'Haworthia fasciata',
  fields: { priceAmount: 350, status: 'dead', statusReason: 'Root rot' },
  intervals: [null, null, null, null],
  ownedDayCount: 700,
  statusAgeDays: 1,
  dueInDays: 0,
  otherCare: [['watering', 20, 'Soil stayed wet']],
  images: [],
};

/** Brings the demo to the free limit. */
export const EXTRA_DEMO_PLANT: DemoPlant = {
  name: 'Haworthiopsis fasciata',
  fields: { variety: "'Big Band'", location: 'Tray 2', status: 'propagating' },
  intervals: [10, 21, 10, 30],
  ownedDayCount: 45,
  dueInDays: 5,
  otherCare: [],
  images: [],
};
