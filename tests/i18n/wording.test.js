import { LANGUAGES, SLOTS } from '@tsugimeshi/core';
import { describe, expect, it } from 'vitest';
import { getLabel } from '../../backend/src/handlers/export/csvLabels.js';
import { getTranslator } from '../../client/src/i18n/translator.js';
import { findUserTexts, listMessageTexts } from './support/messageTexts.js';

/** Scores, streaks, amounts over or under a budget, and blame. */
const JUDGING_PATTERNS = {
  en: /%|\b(scor(e|es|ed|ing)|streaks?|in a row|percent\w*|over|over(ate|eat\w*|weight)|remaining|left|exceed\w*|deficit|budget|behind|missed|forgot\w*|fail\w*|too (much|little)|should|bad|cheat\w*|guilt\w*|lazy)\b/i,
  ja: /[%％]|点数|得点|満点|スコア|連続|達成率|オーバー|超過|超え|残り(?!ま)|あと\s*\d+\s*kcal|未達|不足|[べみり](すぎ|過ぎ)|失敗|ダメ|サボ|反省|忘れ|チート/,
  ko: /%|점수|만점|연속|달성률|초과|남은|남았|잔여|미달|부족|과식|너무 많이|실패|반성|치팅|잊으|놓쳤|대충/,
  'zh-Hans':
    /[%％]|得分|评分|连续|打卡|达标|超[标出过]|剩|还差|不足|太多|过量|失败|忘[了记]|偷懒|欺骗餐|罪恶/,
  'zh-Hant':
    /[%％]|得分|評分|連續|打卡|達標|超[標出過]|剩|還差|不足|太多|過量|失敗|忘[了記]|偷懶|欺騙餐|罪惡/,
  vi: /%|điểm số|chấm điểm|chuỗi|liên tiếp|vượt|còn lại|còn thiếu|quá (nhiều|ít|mức)|thất bại|bỏ lỡ|quên|lười|tội lỗi/i,
};

const JUDGING_EXAMPLES = {
  en: ['300 kcal over', '300 kcal remaining', '5-day streak', 'Your score', 'You missed lunch'],
  ja: ['300 kcalオーバー', '残り300 kcal', '5日連続', '今日のスコア', '食べすぎです'],
  ko: ['300 kcal 초과', '남은 칼로리', '5일 연속', '오늘의 점수', '과식했어요'],
  'zh-Hans': ['超出 300 千卡', '剩余 300 千卡', '连续 5 天', '今日得分', '吃太多了'],
  'zh-Hant': ['超過 300 大卡', '剩餘 300 大卡', '連續 5 天', '今日得分', '吃太多了'],
  vi: ['Vượt 300 kcal', 'Còn lại 300 kcal', 'Chuỗi 5 ngày', 'Điểm số', 'Bạn ăn quá nhiều'],
};

/** Spellings, words and punctuation of another region, and synonyms of the app's terms. */
const OFF_STYLE_PATTERNS = {
  en: /"|\.\.\.|favour|colour|recognis|cancell(ed|ing)|(to|after)wards/i,
  ja: /["?!,():]|ふりかえり|振り返り|医療スタッフ|スマホ/,
  ko: /["。、？！]|습니다|(?<!눈)바디 사진|리뷰|가이드|핸드폰/,
  'zh-Hans': /["「」?!,():;]|您|大卡|帐号|登入|登出|[們這個記錄體]/,
  'zh-Hant':
    /["“”?!,():;]|您|千卡|賬號|網絡|信息|用戶|設置|保存|搜索|登錄|郵箱|添加|視頻|默認|計劃|周|裏|[们这个记录体]/,
  vi: /"|\.\.\.|ghi chép|camera|xoá|huỷ|khoá/i,
};

/** The message that names each enum value of the CSV export. */
const EXPORT_LABEL_KEYS = {
  slot: Object.fromEntries(SLOTS.map((slot) => [slot, `common.slot.${slot}`])),
  amount: {
    small: 'common.amount.small',
    normal: 'common.amount.normal',
    large: 'common.amount.large',
  },
  method: {
    same: 'addSheet.same',
    pick: 'addSheet.pick',
    write: 'aiResult.write.title',
    photo: 'photos.photo',
    menu: 'aiResult.menu.title',
    rough: 'addSheet.rough',
  },
  origin: {
    auto: 'ahead.autoFill',
    lastWeek: 'ahead.fromLastWeek',
    ai: 'aiPlan.title',
    treat: 'navigation.treatDay',
  },
  state: {
    planned: 'meal.status.planned',
    eaten: 'meal.status.eaten',
    skipped: 'meal.status.skipped',
  },
};

/** Each message that directs the user to a control, with the keys of that control's labels. */
const QUOTED_LABEL_KEYS = {
  'about.privacy.access.professional': ['settings.hideWeight.title'],
  'errors.code.ai_not_configured': ['aiResult.write.title', 'addSheet.pick'],
  'errors.code.ai_unreadable': ['aiResult.write.title', 'addSheet.pick'],
  'links.code.invitation.dieter': ['pro.add'],
  'links.code.invitation.pro': ['navigation.settings', 'links.title'],
  'links.shared.weightDetail': ['settings.hideWeight.title'],
  'pro.issueDescription': ['navigation.settings', 'links.title'],
  'treatDay.summary': ['navigation.ahead'],
};

describe.each(LANGUAGES)('the %s wording', (language) => {
  const { t } = getTranslator(language);

  it('has no score, streak, calorie budget or blame', () => {
    for (const text of JUDGING_EXAMPLES[language]) expect(text).toMatch(JUDGING_PATTERNS[language]);
    expect(findUserTexts(language, JUDGING_PATTERNS[language])).toEqual([]);
  });

  it("uses its region's spelling and punctuation, and one term for one thing", () => {
    expect(findUserTexts(language, OFF_STYLE_PATTERNS[language])).toEqual([]);
  });

  it('is the same in the export as in the app', () => {
    for (const [group, keys] of Object.entries(EXPORT_LABEL_KEYS)) {
      for (const [value, key] of Object.entries(keys)) {
        expect(getLabel(group, value, language), key).toBe(t(key));
      }
    }
  });

  it('refers to a control by its exact label', () => {
    for (const [key, labelKeys] of Object.entries(QUOTED_LABEL_KEYS)) {
      for (const labelKey of labelKeys) expect(t(key), key).toContain(t(labelKey));
    }
  });
});

describe('Korean particles', () => {
  const FIRST_SYLLABLE_CODE_POINT = 0xac00;
  const FINAL_JAMO_COUNT = 28;
  const hasFinalConsonant = (text) =>
    (text.at(-1).codePointAt(0) - FIRST_SYLLABLE_CODE_POINT) % FINAL_JAMO_COUNT > 0;

  it('that depend on the preceding sound follow only a slot name or a full date', () => {
    const sequences = listMessageTexts('ko').flatMap(
      ({ text }) => text.match(/%\{\w+\}’?(으로|[은는이가을를과와로])(?![가-힣])/g) ?? [],
    );
    expect(new Set(sequences)).toEqual(new Set(['%{slot}을', '%{date}로']));
  });

  it('agree with every slot name and full date', () => {
    const { t, formatDate } = getTranslator('ko');
    expect(SLOTS.filter((slot) => !hasFinalConsonant(t(`common.slot.${slot}`)))).toEqual([]);
    expect(t('goal.useDate', { date: formatDate('2027-03-06', 'full') })).toContain('3월 6일로');
  });
});
