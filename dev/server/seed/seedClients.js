import { SLOTS } from '@tsugimeshi/core';
import { linkAccounts } from '../linkAccounts.js';
import { signIn } from '../signIn.js';
import { seedDiary } from './seedDiary.js';

/** `diary` holds the options of `seedDiary`; a test login seeds its own. */
export const SAMPLE_CLIENTS = [
  { email: 'demo@example.com', label: 'Tuesday mornings' },
  {
    email: 'haruto@example.com',
    displayName: 'Haruto Sato',
    label: 'Member 0412',
    diary: {
      language: 'ja',
      dayCount: 120,
      todaySlots: SLOTS,
      profile: {
        sex: 'male',
        birthYear: 1981,
        heightCm: 174,
        startWeightKg: 82,
        targetWeightKg: 74,
      },
      plans: { planProbability: 0.9, eventNote: '飲み会' },
    },
  },
  {
    email: 'seoyeon@example.com',
    displayName: 'Seo-yeon Kim',
    label: 'Online, every other week',
    diary: {
      language: 'ko',
      dayCount: 60,
      todaySlots: ['breakfast', 'lunch'],
      profile: { heightCm: 165, startWeightKg: 67, targetWeightKg: 61, hideWeight: true },
      plans: { planProbability: 0.8, eventNote: '회식' },
    },
  },
  {
    email: 'yating@example.com',
    displayName: 'Ya-ting Lin',
    diary: {
      language: 'zh-Hant',
      dayCount: 35,
      todaySlots: SLOTS,
      profile: { birthYear: 1974, heightCm: 158, startWeightKg: 62, targetWeightKg: 58 },
      plans: { planProbability: 0.7 },
    },
  },
  {
    email: 'thao@example.com',
    displayName: 'Nguyễn Thảo',
    label: 'Saturday group',
    diary: {
      language: 'vi',
      dayCount: 14,
      profile: {
        heightCm: 156,
        startWeightKg: 53,
        goal: 'keep',
        targetWeightKg: null,
        targetDate: null,
      },
      plans: { planProbability: 0.6 },
    },
  },
];

async function linkClient(pro, client, label) {
  const { links } = (await client.request('GET', '/links')).body;
  if (links.some((link) => link.proId === pro.user.id)) return;
  const link = await linkAccounts(client, pro);
  if (label) await pro.request('PATCH', `/links/${link.id}`, { label });
}

/** Creates the sample clients, extends their diaries to `now` and links them with `account`. */
export async function seedClients({ backend, account, now, timeZone }) {
  for (const { email, displayName, label, diary } of SAMPLE_CLIENTS) {
    const client = await signIn(backend, { email, displayName, timeZone });
    if (diary) {
      const plans = { ...diary.plans, startDate: now.date };
      await seedDiary({ backend, account: client, now }, { ...diary, plans, seed: email });
    }
    await linkClient(account, client, label);
    await client.request('DELETE', '/auth/session');
  }
}
