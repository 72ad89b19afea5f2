# Codes and MET values, unchanged, from: Herrmann SD, Willis EA, Ainsworth BE, et al. 2024 Adult
# Compendium of Physical Activities. J Sport Health Sci. 2024;13(1):6-12. https://pacompendium.com/
walking: {category: walking, code: 17190, met: 3.8, names: [Walking, ウォーキング, 걷기, 步行, 走路, Đi bộ]}
strolling: {category: walking, code: 17152, met: 2.8, names: [Easy stroll, 散歩, 산책, 散步, 散步, Đi dạo]}
brisk-walking: {category: walking, code: 17200, met: 4.8, names: [Brisk walking, 早歩き, 빠르게 걷기, 快走, 快走, Đi bộ nhanh]}
dog-walking: {category: walking, code: 17165, met: 3.0, names: [Walking the dog, 犬の散歩, 반려견 산책, 遛狗, 遛狗, Dắt chó đi dạo]}
stair-climbing: {category: walking, code: 17131, met: 6.8, names: [Climbing stairs, 階段のぼり, 계단 오르기, 爬楼梯, 爬樓梯, Leo cầu thang]}
jogging: {category: running, code: 12020, met: 7.5, names: [Jogging, ジョギング, 조깅, 慢跑, 慢跑, Chạy chậm]}
running: {category: running, code: 12050, met: 9.3, names: [Running, ランニング, 달리기, 跑步, 跑步, Chạy bộ]}
fast-running: {category: running, code: 12080, met: 11.8, names: [Fast running, 速いランニング, 빠르게 달리기, 快跑, 快跑, Chạy nhanh]}
cycling: {category: cycling, code: 01014, met: 7.0, names: [Cycling, サイクリング, 자전거 타기, 骑自行车, 騎腳踏車, Đạp xe]}
bicycle-commuting: {category: cycling, code: 01011, met: 6.8, names: [Cycling to work, 自転車通勤, 자전거 출퇴근, 骑车通勤, 單車通勤, Đạp xe đi làm]}
stationary-bike: {category: cycling, code: 01200, met: 6.8, names: [Exercise bike, フィットネスバイク, 실내 자전거, 健身车, 健身車, Đạp xe tại chỗ]}
weight-training: {category: gym, code: 02054, met: 3.5, names: [Weight training, 筋トレ, 웨이트 트레이닝, 力量训练, 重量訓練, Tập tạ]}
heavy-lifting: {category: gym, code: 02050, met: 6.0, names: [Heavy lifting, 高強度の筋トレ, 고강도 웨이트, 大重量训练, 高強度重訓, Tập tạ nặng]}
bodyweight-training: {category: gym, code: 02022, met: 3.8, names: [Push-ups and sit-ups, 腕立て・腹筋, 맨몸 운동, 徒手训练, 徒手訓練, Chống đẩy và gập bụng]}
circuit-training: {category: gym, code: 02040, met: 7.5, names: [Circuit training, サーキットトレーニング, 서킷 트레이닝, 循环训练, 循環訓練, Tập circuit]}
interval-training: {category: gym, code: 02210, met: 7.0, names: [Interval training (HIIT), インターバルトレーニング, 인터벌 트레이닝, 高强度间歇训练, 高強度間歇訓練, Tập HIIT]}
elliptical: {category: gym, code: 02048, met: 5.0, names: [Elliptical trainer, クロストレーナー, 일립티컬, 椭圆机, 橢圓機, Máy tập elip]}
rowing-machine: {category: gym, code: 02071, met: 5.0, names: [Rowing machine, ローイングマシン, 로잉 머신, 划船机, 划船機, Máy chèo thuyền]}
jump-rope: {category: gym, code: 02068, met: 11.0, names: [Jump rope, 縄跳び, 줄넘기, 跳绳, 跳繩, Nhảy dây]}
home-workout: {category: gym, code: 02064, met: 3.8, names: [Home workout, 宅トレ, 홈 트레이닝, 居家锻炼, 居家運動, Tập tại nhà]}
stretching: {category: studio, code: 02101, met: 2.3, names: [Stretching, ストレッチ, 스트레칭, 拉伸, 伸展, Giãn cơ]}
yoga: {category: studio, code: 02175, met: 2.3, names: [Yoga, ヨガ, 요가, 瑜伽, 瑜珈, Yoga]}
power-yoga: {category: studio, code: 02160, met: 4.0, names: [Power yoga, パワーヨガ, 파워 요가, 力量瑜伽, 強力瑜珈, Yoga sức mạnh]}
pilates: {category: studio, code: 02105, met: 2.8, names: [Pilates, ピラティス, 필라테스, 普拉提, 皮拉提斯, Pilates]}
tai-chi: {category: studio, code: 15670, met: 3.3, names: [Tai chi, 太極拳, 태극권, 太极拳, 太極拳, Thái cực quyền]}
aerobics: {category: studio, code: 02000, met: 7.3, names: [Aerobics, エアロビクス, 에어로빅, 健美操, 有氧舞蹈, Thể dục nhịp điệu]}
zumba: {category: studio, code: 02310, met: 6.5, names: [Zumba, ズンバ, 줌바, 尊巴, 尊巴, Zumba]}
dance-class: {category: studio, code: 03010, met: 5.0, names: [Dance class, ダンス, 댄스, 舞蹈, 舞蹈, Nhảy múa]}
martial-arts: {category: studio, code: 15425, met: 5.3, names: [Martial arts practice, 武道の稽古, 무술 수련, 武术练习, 武術練習, Tập võ]}
boxing: {category: studio, code: 15110, met: 5.8, names: [Boxing (bag), ボクシング（サンドバッグ）, 복싱(샌드백), 拳击（沙袋）, 拳擊（沙包）, Đấm bao cát]}
swimming: {category: water, code: 18240, met: 5.8, names: [Swimming, 水泳, 수영, 游泳, 游泳, Bơi]}
fast-swimming: {category: water, code: 18230, met: 9.8, names: [Fast swimming, 速いクロール, 빠른 자유형, 快速自由泳, 快速自由式, Bơi sải nhanh]}
water-aerobics: {category: water, code: 18355, met: 5.5, names: [Water aerobics, アクアビクス, 아쿠아로빅, 水中健身操, 水中有氧, Thể dục dưới nước]}
surfing: {category: water, code: 18220, met: 3.0, names: [Surfing, サーフィン, 서핑, 冲浪, 衝浪, Lướt sóng]}
badminton: {category: sports, code: 15030, met: 5.5, names: [Badminton, バドミントン, 배드민턴, 羽毛球, 羽球, Cầu lông]}
table-tennis: {category: sports, code: 15660, met: 4.0, names: [Table tennis, 卓球, 탁구, 乒乓球, 桌球, Bóng bàn]}
tennis: {category: sports, code: 15675, met: 6.8, names: [Tennis, テニス, 테니스, 网球, 網球, Quần vợt]}
soccer: {category: sports, code: 15610, met: 7.0, names: [Soccer, サッカー, 축구, 足球, 足球, Bóng đá]}
futsal: {category: sports, code: 15195, met: 7.8, names: [Futsal, フットサル, 풋살, 五人制足球, 五人制足球, Futsal]}
basketball: {category: sports, code: 15055, met: 7.5, names: [Basketball, バスケットボール, 농구, 篮球, 籃球, Bóng rổ]}
volleyball: {category: sports, code: 15720, met: 3.0, names: [Volleyball, バレーボール, 배구, 排球, 排球, Bóng chuyền]}
baseball: {category: sports, code: 15620, met: 5.0, names: [Baseball or softball, 野球・ソフトボール, 야구·소프트볼, 棒球或垒球, 棒球或壘球, Bóng chày]}
golf: {category: sports, code: 15255, met: 4.5, names: [Golf, ゴルフ, 골프, 高尔夫, 高爾夫, Golf]}
bowling: {category: sports, code: 15092, met: 3.8, names: [Bowling, ボウリング, 볼링, 保龄球, 保齡球, Bowling]}
hiking: {category: outdoor, code: 17080, met: 6.0, names: [Hiking, ハイキング, 등산, 徒步, 健行, Đi bộ đường dài]}
rock-climbing: {category: outdoor, code: 15537, met: 5.8, names: [Rock climbing, クライミング, 클라이밍, 攀岩, 攀岩, Leo vách đá]}
skiing: {category: outdoor, code: 19160, met: 6.3, names: [Skiing or snowboarding, スキー・スノーボード, 스키·스노보드, 滑雪, 滑雪, Trượt tuyết]}
ice-skating: {category: outdoor, code: 19030, met: 7.0, names: [Ice skating, アイススケート, 스케이트, 滑冰, 溜冰, Trượt băng]}
skateboarding: {category: outdoor, code: 15580, met: 5.0, names: [Skateboarding, スケートボード, 스케이트보드, 滑板, 滑板, Trượt ván]}
cleaning: {category: household, code: 05030, met: 3.3, names: [Cleaning, 掃除, 청소, 打扫, 打掃, Dọn nhà]}
cooking: {category: household, code: 05050, met: 2.0, names: [Cooking, 料理, 요리, 做饭, 下廚, Nấu ăn]}
grocery-shopping: {category: household, code: 05060, met: 3.3, names: [Grocery shopping, 買い物, 장보기, 买菜, 買菜, Đi chợ]}
gardening: {category: household, code: 08245, met: 3.8, names: [Gardening, 庭仕事, 정원 가꾸기, 园艺, 園藝, Làm vườn]}
playing-with-children: {category: household, code: 05175, met: 3.5, names: [Playing with children, 子どもと遊ぶ, 아이와 놀기, 陪孩子玩, 陪小孩玩, Chơi với trẻ]}
