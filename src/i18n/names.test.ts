import { getCountryName, getPlaceName } from './names';

describe('getCountryName', () => {
  it.each([
    ['AD', 'Andorra'],
    ['GB', 'United Kingdom'],
    ['MK', 'North Macedonia'],
    ['XK', 'Kosovo'],
  ])('names %s "%s"', (code, expected) => {
    expect(getCountryName(code)).toBe(expected);
  });

  it('returns an unknown code unchanged', () => {
    expect(getCountryName('ZZ')).toBe('ZZ');
  });
});

describe('getPlaceName', () => {
  it('prefers the name of the place', () => {
    expect(getPlaceName({ name: 'Font Vella', category: 'water' })).toBe('Font Vella');
  });

  it('names an unnamed place after its category', () => {
    expect(getPlaceName({ name: null, category: 'water' })).toBe('Water point');
  });
});
