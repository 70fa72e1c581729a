import { unitTemplateSchema } from '@/domain/board/entitySchemas';
import { createStarterRoster, createStarterSquad } from '@/domain/content/starterRoster';

describe('createStarterRoster', () => {
  it.each(createStarterRoster(String))('has a valid $name', (template) => {
    expect(unitTemplateSchema.parse(template)).toEqual(template);
  });
});

describe('createStarterSquad', () => {
  it('has two mechs and two drones', () => {
    expect(createStarterSquad(String).map(({ type }) => type)).toEqual(['mech', 'mech', 'drone', 'drone']);
  });
});
