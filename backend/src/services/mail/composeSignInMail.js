const TEMPLATES = {
  en: (code, minutes) => ({
    subject: `${code} is your Tsugimeshi sign-in code`,
    instruction: 'Enter this code in Tsugimeshi to sign in:',
    validity: `It works once, within ${minutes} minutes. Please don’t share it with anyone.`,
    footer: 'If you didn’t ask for a code, you can ignore this email.',
  }),
  ja: (code, minutes) => ({
    subject: `Tsugimeshiのログインコード：${code}`,
    instruction: 'Tsugimeshiで次のコードを入力してログインしてください。',
    validity: `このコードは${minutes}分以内に1回だけ使えます。ほかの人には教えないでください。`,
    footer: 'お心当たりがない場合は、このメールを破棄してください。',
  }),
  ko: (code, minutes) => ({
    subject: `Tsugimeshi 로그인 코드: ${code}`,
    instruction: 'Tsugimeshi에 아래 코드를 입력해 로그인해 주세요.',
    validity: `이 코드는 ${minutes}분 안에 한 번만 사용할 수 있어요. 다른 사람에게 알려 주지 마세요.`,
    footer: '코드를 요청한 적이 없다면 이 메일은 무시하셔도 돼요.',
  }),
  'zh-Hans': (code, minutes) => ({
    subject: `Tsugimeshi 登录验证码：${code}`,
    instruction: '请在 Tsugimeshi 中输入以下验证码完成登录：',
    validity: `验证码 ${minutes} 分钟内有效，仅可使用一次，请勿告诉他人。`,
    footer: '如果不是你本人操作，请忽略这封邮件。',
  }),
  'zh-Hant': (code, minutes) => ({
    subject: `Tsugimeshi 登入驗證碼：${code}`,
    instruction: '請在 Tsugimeshi 輸入以下驗證碼，即可登入：',
    validity: `驗證碼在 ${minutes} 分鐘內有效，只能使用一次，請勿提供給他人。`,
    footer: '如果你沒有索取驗證碼，請忽略這封信。',
  }),
  vi: (code, minutes) => ({
    subject: `${code} là mã đăng nhập Tsugimeshi của bạn`,
    instruction: 'Nhập mã này vào Tsugimeshi để đăng nhập:',
    validity: `Mã chỉ dùng được một lần trong vòng ${minutes} phút. Vui lòng không chia sẻ mã với ai.`,
    footer: 'Nếu bạn không yêu cầu mã, hãy bỏ qua email này.',
  }),
};

/** Returns `{subject, text, headers}` of the mail that carries a sign-in `code` in `language`. */
export function composeSignInMail({ code, language, lifetimeMinutes }) {
  const { subject, instruction, validity, footer } = TEMPLATES[language](code, lifetimeMinutes);
  return {
    subject,
    text: [instruction, code, validity, footer].join('\n\n'),
    headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
  };
}
