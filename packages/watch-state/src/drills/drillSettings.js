import {
  COACHED_MEASUREMENTS, FOCUS_DRILL_SETS, GRADES, idSchema, SHOT_TYPES, STROKE_SIDES,
} from '@tinless/core';
import * as v from 'valibot';

/** The set options, in the order that the toggle cycles through. null is open-ended. */
export const SET_PLANS = [
  FOCUS_DRILL_SETS,
  { setCount: 3, setSize: 10 },
  { setCount: 5, setSize: 20 },
  { setCount: null, setSize: null },
];

/** The grade that vibrates, in the order that the toggle cycles through. null is none. */
export const VIBRATION_GRADES = ['green', 'red', null];

/** tipFocusByProfileId holds the focus of the top tip of each profile's latest session. */
export const drillSettingsSchema = v.object({
  shotType: v.picklist(SHOT_TYPES),
  setCount: v.nullable(v.number()),
  setSize: v.nullable(v.number()),
  vibrationGrade: v.nullable(v.picklist(GRADES)),
  tipFocusByProfileId: v.record(idSchema, v.object({
    shotType: v.picklist(SHOT_TYPES),
    strokeSide: v.picklist(STROKE_SIDES),
    measurement: v.picklist(COACHED_MEASUREMENTS),
  })),
});

export const DEFAULT_DRILL_SETTINGS = {
  shotType: 'drive', ...SET_PLANS[0], vibrationGrade: VIBRATION_GRADES[0], tipFocusByProfileId: {},
};
