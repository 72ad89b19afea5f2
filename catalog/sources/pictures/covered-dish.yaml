covered-dish:
  table: cream
  layers:
    - [disc, {radii: [134], ramp: celadon, bevel: 2}]
    - [cloche, {at: [0, 0, 0, 0.95]}]
