/**
 * What a computer can flag during a dive. One meaning has one name, whatever its maker calls it,
 * and the exports write these words.
 */
export type DiveEvent =
  | 'bookmark'
  // Ascending
  | 'slow-down'
  | 'ascent'
  // Stops
  | 'no-deco-time-low'
  | 'entering-deco'
  | 'runaway-deco'
  | 'ceiling'
  | 'deep-stop'
  | 'deep-stop-missed'
  | 'safety-stop'
  | 'safety-stop-mandatory'
  | 'safety-stop-missed'
  | 'tissue-level'
  // Oxygen
  | 'po2'
  | 'oxygen-exposure-high'
  | 'oxygen-exposure-extreme'
  // Gas supply
  | 'half-tank'
  | 'tank-reserve'
  | 'tank-low'
  | 'other-tank-low'
  | 'gas-time-low'
  | 'transmitter'
  | 'transmitter-battery-low'
  // The diver's own limits
  | 'depth-alarm'
  | 'half-time'
  | 'time-alarm'
  // The computer
  | 'battery-low'
  | 'battery-very-low';
