import { tokenizeText } from './tokenizeText';

describe('tokenizeText', () => {
  it('drops case, accents and punctuation', () => {
    expect(tokenizeText(" Humāyūn's TOMB, Delhi ")).toEqual(['humayuns', 'tomb', 'delhi']);
  });

  it('joins initials', () => {
    expect(tokenizeText('K. R. Puram')).toEqual(['kr', 'puram']);
  });

  it('expands abbreviations', () => {
    expect(tokenizeText('Agra Cantt Rly Stn')).toEqual([
      'agra',
      'cantonment',
      'railway',
      'station',
    ]);
  });

  it('splits a number from a word but not from its ordinal suffix', () => {
    expect(tokenizeText('sector62 4th block')).toEqual(['sector', '62', '4th', 'block']);
  });

  it('keeps the vowel signs of Indian scripts', () => {
    expect(tokenizeText('नई दिल्ली')).toEqual(['नई', 'दिल्ली']);
  });
});
