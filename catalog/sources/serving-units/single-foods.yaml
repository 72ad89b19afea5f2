measuring-cup: {plural: cups, labels: [cup, カップ, 컵, 杯, 杯, cốc]}
shot: {plural: shots, labels: [shot, 杯, 잔, 小杯, 小杯, ly nhỏ]}
sake-flask: {plural: flasks, labels: [flask, 合, 도쿠리, 壶, 壺, bình]}
block: {plural: blocks, labels: [block, 丁, 모, 块, 塊, bìa]}
ear: {plural: ears, isCountable: true, labels: [ear, 本, 개, 根, 根, bắp]}
root: {plural: pieces, isCountable: true, labels: [piece, 本, 개, 根, 條, củ]}
tuber: {plural: pieces, isCountable: true, labels: [piece, 個, 개, 个, 顆, củ]}
segment: {plural: segments, isCountable: true, labels: [segment, 房, 쪽, 瓣, 瓣, múi]}
nut: {plural: pieces, isCountable: true, labels: [piece, 粒, 알, 颗, 顆, hạt]}
candy: {plural: pieces, isCountable: true, labels: [piece, 粒, 개, 颗, 顆, viên]}
bar: {plural: bars, isCountable: true, labels: [bar, 本, 개, 根, 條, thanh]}
