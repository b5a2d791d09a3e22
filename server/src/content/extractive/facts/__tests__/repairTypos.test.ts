import { expect, it } from 'vitest';
import { repairTypos } from '../repairTypos.ts';

it.each([
  ['Check the the pulse.', 'Check the pulse.'],
  ['Tapes store backups If a disk fails, restore it.', 'Tapes store backups. If a disk fails, restore it.'],
  ['TENANT = RESPONSIBLE FOR THE HVAC FILTERS', 'tenant = responsible for the HVAC filters'],
  ['TCP UDP ICMP ARP', 'TCP UDP ICMP ARP'],
  ['She wrote When Rivers Rise.', 'She wrote When Rivers Rise.'],
])('turns %j into %j', (text, expected) => {
  expect(repairTypos(text)).toBe(expected);
});
