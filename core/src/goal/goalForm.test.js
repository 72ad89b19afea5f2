import { describe, expect, test } from 'vitest';
import {
  buildGoalMutations,
  convertGoalValues,
  createGoalValues,
  parseGoalValues,
} from './goalForm.js';

const today = '2027-01-07';
const VALUES = {
  ...createGoalValues(),
  sex: 'female',
  birthYear: '1992',
  height: '160',
  weight: '62.5',
  activity: 'mid',
  targetWeight: '58',
};
const parseValues = (values) => parseGoalValues({ ...VALUES, ...values }, { today });

describe('at onboarding', () => {
  test.each(['62,5', '62.5', '６２．５', ' 62.5 kg'])(
    'reads the weight %j as 62.5 kg',
    (weight) => {
      expect(parseValues({ weight }).fields).toMatchObject({ weightKg: 62.5, startWeightKg: 62.5 });
    },
  );

  test.each(['0', '625', '', 'abc', '150 lb'])('refuses the weight %j with the range', (weight) => {
    expect(parseValues({ weight }).errors).toEqual({
      weight: { code: 'weightRange', min: 25, max: 400, unit: 'kg' },
    });
  });

  test.each([
    ['2009', undefined],
    ['2010', 'underAge'],
    ['92', 'birthYearFormat'],
    ['2030', 'birthYearFormat'],
  ])('gives the birth year %s the error %s', (birthYear, expectedCode) => {
    expect(parseValues({ birthYear }).errors.birthYear?.code).toBe(expectedCode);
  });

  test('refuses a target below BMI 18.5 and accepts the minimum that it names', () => {
    expect(parseValues({ targetWeight: '45' }).errors).toEqual({
      targetWeight: { code: 'belowMinimum', min: 47.4, unit: 'kg' },
    });
    expect(parseValues({ targetWeight: '47.4' }).errors).toEqual({});

    const values = convertGoalValues({ ...VALUES, height: '150' }, 'imperial');
    expect(parseValues({ ...values, targetWeight: '91.9' }).errors).toEqual({
      targetWeight: { code: 'belowMinimum', min: 92, unit: 'lb' },
    });
    expect(parseValues({ ...values, targetWeight: '92' }).errors).toEqual({});
  });

  test('requires a target below the current weight, for "lose" only', () => {
    expect(parseValues({ targetWeight: '62.5' }).errors.targetWeight.code).toBe('targetNotLower');
    const { errors, fields } = parseValues({ targetWeight: '62.5', goal: 'keep' });
    expect(errors).toEqual({});
    expect(fields).toMatchObject({ targetWeightKg: null, targetDate: null });
  });

  test('defaults the target date to 90 days, or to a pace of 0.5 kg a week if later', () => {
    expect(parseValues({}).fields.targetDate).toBe('2027-04-07');
    expect(parseValues({ targetWeight: '52.5' }).fields.targetDate).toBe('2027-05-27');
  });

  test.each([
    ['5', '3', 160],
    ['6', '', 182.9],
    ['5.6', '', undefined],
    ['5', '12', undefined],
    ['', '', undefined],
  ])('reads %j ft %j in as %s cm', (height, inches, expectedCm) => {
    expect(parseValues({ units: 'imperial', height, inches }).fields.heightCm).toBe(expectedCm);
  });

  test('converts units back and forth without drift', () => {
    const imperialValues = convertGoalValues({ ...VALUES, height: '170' }, 'imperial');
    expect(imperialValues).toMatchObject({ height: '5', inches: '6.9', weight: '137.8' });
    expect(parseValues(imperialValues).fields).toMatchObject({ heightCm: 170, weightKg: 62.5 });
    const metricValues = convertGoalValues(imperialValues, 'metric');
    expect(metricValues).toMatchObject({ height: '170', weight: '62.5', targetWeight: '58' });
  });
});

describe('with a saved profile', () => {
  const { weightKg, ...profile } = { ...parseValues({}).fields, id: 'profile', hideWeight: true };
  const saved = { ...profile, weightKg };

  function buildMutations(values) {
    const { fields } = parseGoalValues({ ...createGoalValues(saved), ...values }, { today, saved });
    return buildGoalMutations({ profile, fields, previousWeightKg: weightKg, today });
  }

  test('leaves hidden weights blank in either unit system and saves them unchanged', () => {
    const values = convertGoalValues(createGoalValues(saved), 'imperial');
    expect(values).toMatchObject({ weight: '', startWeight: '', targetWeight: '' });
    expect(buildMutations(values)).toMatchObject([
      { data: { units: 'imperial', startWeightKg: 62.5, targetWeightKg: 58, hideWeight: true } },
    ]);
  });

  test('stores a changed weight as the weigh-in of today and keeps the start weight', () => {
    expect(buildMutations({ weight: '61' })).toMatchObject([
      { type: 'profile', data: { startWeightKg: 62.5 } },
      { type: 'weightLog', id: today, data: { kg: 61 } },
    ]);
  });

  test('checks a hidden target against a new height', () => {
    const values = { ...createGoalValues(saved), height: '200' };
    expect(parseGoalValues(values, { today, saved }).errors.targetWeight.min).toBe(74);
  });

  test('accepts a saved target that has been reached', () => {
    const values = { ...createGoalValues(saved), weight: '57' };
    expect(parseGoalValues(values, { today, saved }).errors).toEqual({});
  });
});
