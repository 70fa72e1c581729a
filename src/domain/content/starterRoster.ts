import type { UnitTemplate } from '../board/types';

export type StarterTerm =
  | 'lancer'
  | 'bulwark'
  | 'harrier'
  | 'longbow'
  | 'wasp'
  | 'beacon'
  | 'blade'
  | 'rifle'
  | 'cannon'
  | 'flak'
  | 'carbine'
  | 'railgun'
  | 'autogun'
  | 'jammer';

/** Returns the templates of a new install, named by `translateTerm`. */
export function createStarterRoster(translateTerm: (term: StarterTerm) => string): UnitTemplate[] {
  return [
    {
      id: 'starter-lancer',
      name: translateTerm('lancer'),
      type: 'mech',
      baseRadiusIn: 1.5,
      moveIn: 8,
      ranges: [
        { label: translateTerm('blade'), minIn: 0, maxIn: 3 },
        { label: translateTerm('rifle'), minIn: 0, maxIn: 12 },
      ],
      effectAreas: [],
    },
    {
      id: 'starter-bulwark',
      name: translateTerm('bulwark'),
      type: 'mech',
      baseRadiusIn: 1.5,
      moveIn: 5,
      ranges: [{ label: translateTerm('cannon'), minIn: 3, maxIn: 18 }],
      effectAreas: [{ label: translateTerm('flak'), shape: 'cone', sizeIn: 6, angleDeg: 90 }],
    },
    {
      id: 'starter-wasp',
      name: translateTerm('wasp'),
      type: 'drone',
      baseRadiusIn: 1,
      moveIn: 10,
      ranges: [{ label: translateTerm('autogun'), minIn: 0, maxIn: 9 }],
      effectAreas: [],
    },
    {
      id: 'starter-beacon',
      name: translateTerm('beacon'),
      type: 'drone',
      baseRadiusIn: 1,
      moveIn: 6,
      ranges: [],
      effectAreas: [{ label: translateTerm('jammer'), shape: 'circle', sizeIn: 4, angleDeg: null }],
    },
    {
      id: 'starter-harrier',
      name: translateTerm('harrier'),
      type: 'mech',
      baseRadiusIn: 1.25,
      moveIn: 12,
      ranges: [{ label: translateTerm('carbine'), minIn: 0, maxIn: 9 }],
      effectAreas: [],
    },
    {
      id: 'starter-longbow',
      name: translateTerm('longbow'),
      type: 'mech',
      baseRadiusIn: 1.5,
      moveIn: 4,
      ranges: [{ label: translateTerm('railgun'), minIn: 9, maxIn: 27 }],
      effectAreas: [],
    },
  ];
}

/** Returns the two mechs and two drones that each side fields in a ready-made mission. */
export function createStarterSquad(translateTerm: (term: StarterTerm) => string): UnitTemplate[] {
  return createStarterRoster(translateTerm).slice(0, 4);
}
