const UNIT_PATTERN = /%|\d\s*\/\s*\d|(?<![a-z])(kg|kgs|lbs?|kcal|bmi)(?![a-z])/i;

/** Weights, scores, streaks, gaps to a goal, and blame. */
const JUDGING_PATTERNS = {
  en: /\b(kilo\w*|pounds?|calori\w+|percent\w*|scor\w+|points?|grade\w*|rating|streaks?|in a row|consecutive|over|overe\w+|overate|overweight|remain\w*|exceed\w*|excess\w*|deficit|surplus|short of|behind|target|goal|budget|limit|miss(ed|ing)|skipped|fail\w*|too (much|many|little|few|often)|not enough|lack\w*|only|should\w*|must|need to|bad\w*|poor\w*|unhealthy|junk|cheat\w*|guilt\w*|lazy|shame\w*|disappoint\w*|unfortunately|(did|do)(n['’]t| not))\b/i,
  ja: /キロ|カロリー|パーセント|点数|\d点|満点|スコア|評価|連続|オーバー|超え|超過|残り|目標|達成|未達|不足|足りな|足りま|[べみり多]すぎ|過ぎ|失敗|ダメ|だめ|駄目|悪い|反省|残念|サボ|べき|なければ|太り|太っ|できません|しか/,
  ko: /킬로|칼로리|퍼센트|점수|\d점|만점|연속|초과|남은|남았|목표|달성|미달|부족|과식|너무 많|실패|나쁜|나빠|반성|아쉽|아쉬|게으|해야|못했|살이 [쪘찌]|밖에/,
  zh: /公斤|千克|\d斤|卡路里|大卡|热量|熱量|百分|得分|[评評]分|分[数數]|\d分(?![钟鐘])|连续|連續|超[标標出过過]|剩[余餘下]|[还還]差|目[标標]|[达達][标標成]|不足|不[够夠]|太多|太少|[过過][量多]|失[败敗]|糟糕|不健康|反省|可惜|[遗遺]憾|[懒懶]|[应應][该該]|必[须須]|胖|只有/,
  vi: /\d\s*(ký|cân)|calo|phần trăm|điểm số|\d\s*điểm|chấm điểm|liên tiếp|liên tục|chuỗi|vượt|còn lại|mục tiêu|thiếu|(không|chưa) (đủ|đạt|tốt)|quá (nhiều|ít|mức)|thất bại|tệ|đáng tiếc|lười|phải|béo|chỉ có/i,
};

const SCRIPT_PATTERNS = {
  en: /\b(you|your|the|a|week)\b/i,
  ja: /[ぁ-ん]/,
  ko: /[가-힣]/,
  zh: /^[^ぁ-ん]*\p{sc=Han}[^ぁ-ん]*$/u,
  vi: /[ăđơư\u1ea0-\u1ef9]/i,
};

/**
 * Returns whether `wording` is in `language`, judges nothing, and has no number other than those of
 * `facts`. The names of the user's dishes are exempt.
 */
export function isNeutralWording(wording, { language, facts }) {
  const [baseLanguage] = language.split('-');
  const text = [facts.favoriteDish, facts.newDish]
    .filter(Boolean)
    .reduce((rest, name) => rest.split(name).join(' '), wording)
    .normalize('NFKC');
  const allowedNumbers = [1, 7, ...Object.values(facts)];
  const numbers = (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map(Number);
  return (
    SCRIPT_PATTERNS[baseLanguage].test(text) &&
    numbers.every((number) => allowedNumbers.includes(number)) &&
    ![UNIT_PATTERN, JUDGING_PATTERNS[baseLanguage], JUDGING_PATTERNS.en].some((pattern) =>
      pattern.test(text),
    )
  );
}
