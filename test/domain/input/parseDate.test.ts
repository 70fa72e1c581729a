import { parseDate } from '@/domain/input/parseDate';

describe('parseDate', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    '2027-01-06',
    '2027/1/6',
    '2027.1.6',
    '20270106',
    '2027年1月6日',
    '２０２７／１／６',
    '２０２７ー１ー６',
    '２０２７・１・６',
    '２０２７。１。６',
    '2027–01–06',
    '2027. 1. 6.',
    ' 2027 1 6 ',
    '2027年1月6日（水）',
    '2027/01/06 (Wed)',
    '令和9年1月6日',
    'R9.1.6',
    'Jan 6, 2027',
    '6th January 2027',
    '2027-Jan-06',
  ])('reads %p as 2027-01-06', (text) => {
    expect(parseDate(text)).toEqual({ ok: true, isoDate: '2027-01-06' });
  });

  it.each([
    ['25/12/2027', '2027-12-25'],
    ['12/25/2027', '2027-12-25'],
    ['6.6.2027', '2027-06-06'],
  ])('reads %p, which has one meaning, as %p', (text, isoDate) => {
    expect(parseDate(text)).toEqual({ ok: true, isoDate });
  });

  it('accepts a leap day', () => {
    expect(parseDate('2028/2/29')).toEqual({ ok: true, isoDate: '2028-02-29' });
  });

  it.each(['1/6/2027', '06.01.2027', '1 6 2027', '27/1/6', '1/6/27'])('rejects %p as ambiguous', (text) => {
    expect(parseDate(text)).toEqual({ ok: false, error: 'ambiguous' });
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-01-00', '13/13/2027'])(
    'rejects %p as nonexistent',
    (text) => {
      expect(parseDate(text)).toEqual({ ok: false, error: 'nonexistent' });
    },
  );

  it.each(['', 'today', '2027', '2027-01', '1月6日', '2027116', '2027-01-06-07', 'Ju 6 2027'])(
    'rejects the format of %p',
    (text) => {
      expect(parseDate(text)).toEqual({ ok: false, error: 'format' });
    },
  );

  it('constructs no Date, so the time zone cannot shift or skip the day', () => {
    const dateConstructor = jest.spyOn(globalThis, 'Date');

    // Pacific/Apia has no local time on this day.
    const result = parseDate('2011-12-30');

    expect(dateConstructor).not.toHaveBeenCalled();
    expect(result).toEqual({ ok: true, isoDate: '2011-12-30' });
  });
});
