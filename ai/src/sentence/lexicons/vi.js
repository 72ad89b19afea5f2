export const VIETNAMESE = {
  language: 'vi',
  isHeadInitial: true,
  numbers: {
    một: 1,
    hai: 2,
    ba: 3,
    bốn: 4,
    năm: 5,
    lăm: 5,
    sáu: 6,
    bảy: 7,
    tám: 8,
    chín: 9,
    mười: 10,
    mươi: 10,
    chục: 10,
    trăm: 100,
  },
  quantities: {
    'nửa một-nửa phân-nửa 1-nửa': 0.5,
    'một-phần-ba': 1 / 3,
    'một-phần-tư': 0.25,
    'vài mấy một-vài': 3,
  },
  halfSuffix: 'rưỡi',
  units: {
    serving:
      'bát tô chén đĩa dĩa phần suất xuất hộp hũ hủ lon gói bịch túi tách nồi xửng ổ mẹt chùm',
    glass: 'ly cốc',
    bottle: 'chai',
    piece: 'cái chiếc quả trái con củ cây que xiên cuốn cuộn viên thanh bìa khúc cục hột',
    slice: 'miếng lát múi khoanh',
  },
  measures: {
    g: { 'g gr gam gram': 1, 'kg ký cân': 1000, lạng: 100 },
    ml: { 'ml cc': 1, 'l lít': 1000 },
  },
  householdGrams: { 'muỗng thìa muỗng-canh thìa-canh': 15, 'nắm nhúm': 25, ngụm: 20 },
  words: {
    small: 'nhỏ bé mini size-s cỡ-nhỏ size-nhỏ',
    large: 'lớn to bự đầy size-l cỡ-lớn size-lớn khổng-lồ',
    smallNext: 'ít một-ít chút một-chút 1-ít 1-chút tí xíu',
    largeNext: 'nhiều',
    negateNext: 'không ko k hông chẳng chưa-ăn chưa-uống bỏ khỏi nhịn thay-vì thay-cho trừ kiêng',
    conjunction:
      'và với vs cùng kèm thêm rồi sau-đó xong nhưng mà còn nên vì chấm cộng lẫn với-lại',
    alternative: 'hay hoặc',
    verb: 'ăn uống gọi mua làm dùng có là gồm nhậu đặt order lấy nhâm-nhi quất mẹ-nấu vợ-nấu tự-nấu nhà-nấu',
    meal: `bữa bữa-sáng bữa-trưa bữa-tối bữa-phụ bữa-xế bữa-cơm cơm-trưa cơm-tối cơm-chiều sáng trưa chiều tối khuya xế
      tráng-miệng ăn-vặt ăn-nhẹ lót-dạ điểm-tâm`,
    placeNext: 'ở tại ngoài ra ghé từ gần',
    venueNext: 'quán tiệm hàng nhà-hàng cửa-hàng',
    eachNext: 'mỗi-thứ mỗi-loại mỗi-món',
    ignoredUnit: 'giờ h phút tiếng k nghìn ngàn đồng đ người đứa ngày lần % kcal calo món',
    modifier: `luộc chiên rán xào nướng hấp kho rang rim hầm om quay trộn sốt nấu áp-chảo tái sống khô tươi chua cay ngọt muối đá
      không-đường ít-đường có-đường không-đá ít-đá nhiều-đá ít-ngọt thập-cẩm đặc-biệt chay dầm ép`,
    filler: `tôi mình em anh chị tớ tui bạn bạn-bè đồng-nghiệp gia-đình cả-nhà mẹ vợ chồng hôm-nay hôm-qua nay tối-qua đêm buổi lúc hồi nãy vừa mới đã đang sẽ chỉ mỗi cũng lại được bị
      hết cả nguyên khoảng tầm chừng cỡ độ hơn thôi nữa luôn nha nhé nè ạ à á quá lắm rất hơi khá thì đi về đi-làm đi-học nhà tủ-lạnh công-ty cơ-quan văn-phòng căng-tin căn-tin trường chợ vỉa-hè đầu-ngõ
      ngon no đói bụng mệt thèm bận vội nóng lạnh ấm nguội nhẹ tạm tự sau trước khi ngủ tập gym giảm-cân cho của này đó kia gì như thường mọi-khi đơn-giản tổng-cộng size size-m loại món x hihi haha`,
  },
  heads: `bánh bánh-mì bánh-bao bánh-canh bánh-cuốn phở bún mì miến hủ-tiếu nui cháo xôi cơm-chiên cơm-rang cơm-tấm canh súp lẩu gỏi nộm salad chè kem sinh-tố
    nước nước-ép trà trà-sữa sữa sữa-chua cà-phê pizza sandwich chả nem cà-ri mứt rau thịt cá`,
};
