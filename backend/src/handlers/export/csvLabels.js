const LANGUAGE_ORDER = ['en', 'ja', 'ko', 'zh-Hans', 'zh-Hant', 'vi'];

/** The column headers and enum values of the CSV files, each in `LANGUAGE_ORDER`. */
const LABELS = {
  column: {
    date: ['Date', '日付', '날짜', '日期', '日期', 'Ngày'],
    slot: ['Meal', '食事', '끼니', '餐次', '餐別', 'Bữa ăn'],
    localTime: ['Time', '時刻', '시간', '时间', '時間', 'Giờ'],
    name: ['Dish', '料理', '메뉴', '菜品', '餐點', 'Món'],
    amount: ['Amount', '量', '양', '分量', '份量', 'Khẩu phần'],
    quantity: ['Quantity', '数', '수량', '数量', '數量', 'Số lượng'],
    kcal: ['Calories', 'カロリー', '칼로리', '热量', '熱量', 'Calo'],
    method: ['Logged with', '記録方法', '기록 방법', '记录方式', '記錄方式', 'Cách ghi'],
    photos: ['Photos', '写真', '사진', '照片', '照片', 'Ảnh'],
    eventNote: ['Event', 'イベント', '일정', '活动', '活動', 'Sự kiện'],
    origin: ['Planned with', '作成方法', '계획 방법', '安排方式', '安排方式', 'Cách lên kế hoạch'],
    state: ['Status', '状態', '상태', '状态', '狀態', 'Trạng thái'],
    weight: ['Weight', '体重', '체중', '体重', '體重', 'Cân nặng'],
    exercise: ['Exercise', '運動', '운동', '运动', '運動', 'Vận động'],
    minutes: ['Minutes', '時間（分）', '시간(분)', '时长（分钟）', '時間（分鐘）', 'Số phút'],
    met: ['Intensity', '強度', '강도', '强度', '強度', 'Cường độ'],
  },
  slot: {
    breakfast: ['Breakfast', '朝食', '아침', '早餐', '早餐', 'Bữa sáng'],
    lunch: ['Lunch', '昼食', '점심', '午餐', '午餐', 'Bữa trưa'],
    dinner: ['Dinner', '夕食', '저녁', '晚餐', '晚餐', 'Bữa tối'],
    snack: ['Snack', '間食', '간식', '加餐', '點心', 'Bữa phụ'],
  },
  amount: {
    small: ['Small', '少なめ', '적게', '小份', '小份', 'Ít'],
    normal: ['Normal', 'ふつう', '보통', '中份', '中份', 'Vừa'],
    large: ['Large', '多め', '많이', '大份', '大份', 'Nhiều'],
  },
  method: {
    plan: ['Plan', '予定から', '계획', '计划', '計畫', 'Kế hoạch'],
    same: [
      'Same as last time',
      '前回と同じ',
      '지난번처럼',
      '和上次一样',
      '和上次一樣',
      'Giống lần trước',
    ],
    pick: ['Pick', '選ぶ', '고르기', '挑选', '挑選', 'Chọn món'],
    write: ['Write', '書く', '쓰기', '写一句', '寫一句', 'Viết'],
    photo: ['Photo', '写真', '사진', '照片', '照片', 'Ảnh'],
    menu: ['Printed menu', 'メニュー表', '메뉴판', '拍菜单', '拍菜單', 'Chụp thực đơn'],
    rough: ['Roughly', 'ざっくり', '간단 기록', '记个大概', '記個大概', 'Áng chừng'],
  },
  origin: {
    user: ['Own choice', '自分で選択', '직접 선택', '自己安排', '自己安排', 'Tự chọn'],
    auto: ['Auto-fill', 'おまかせ', '자동 채우기', '自动安排', '自動安排', 'Tự động điền'],
    lastWeek: [
      'From last week',
      '先週から作る',
      '지난주처럼',
      '沿用上周',
      '沿用上週',
      'Theo tuần trước',
    ],
    ai: ['AI Plan', 'AI献立', 'AI 식단', 'AI 配餐', 'AI 配餐', 'Thực đơn AI'],
    treat: ['Treat day', 'ごほうびデー', '힐링 데이', '犒劳日', '犒賞日', 'Ngày tự thưởng'],
  },
  state: {
    planned: ['Planned', '予定', '계획', '已安排', '已安排', 'Đã chọn'],
    eaten: ['Eaten', '記録済み', '기록됨', '已记录', '已記錄', 'Đã ghi'],
    skipped: ['Skipped', 'スキップ', '건너뜀', '已跳过', '已略過', 'Đã bỏ qua'],
  },
};

/** Returns the label of `value` in `group`, a key of `LABELS`, or `value` itself if it has none. */
export const getLabel = (group, value, language) =>
  LABELS[group][value]?.[LANGUAGE_ORDER.indexOf(language)] ?? value;
