import advice from './coachingAdvice.js';
import { drillSetup, focus } from './coachingFocus.js';
import generalAdvice from './coachingGeneralAdvice.js';

export default {
  title: {
    backswing: 'Prepare your {{shot}}',
    smoothness: 'Smooth out your {{shot}}',
    rotation: 'More forearm in your {{shot}}',
    followThrough: 'Finish your {{shot}}',
    longFollowThrough: 'Finish your {{shot}} safely',
    tooSlow: 'Commit to your {{shot}}',
    tooFast: 'Ease off your {{shot}}',
  },
  sideShot: { forehand: 'forehand {{shot}}', backhand: 'backhand {{shot}}' },
  list: '{{first}} and {{last}}',
  otherShots: 'Watch for it on your {{shots}} too.',
  evidence: {
    backswing: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} had enough backswing.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and a fuller backswing is the next step.',
      intermediate: 'Your backswing was short on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your backswing was short on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}}°, and the target starts at {{faultLimit}}°.',
    },
    smoothness: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} flowed well.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and rhythm comes with practice.',
      intermediate: 'Your swing had a hitch on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your swing had a hitch on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}}% hesitation, and the target is {{faultLimit}}% or less.',
    },
    rotation: {
      beginner: 'Good work: your forearm turned well on {{successCount}} of {{swingCount}}.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and turning the forearm is the next step.',
      intermediate: 'Your forearm turned too little on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your forearm turned too little on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}}°, and the target starts at {{faultLimit}}°.',
    },
    followThrough: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} had a full finish.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and a full finish is the next step.',
      intermediate: 'Your swing stopped short on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your swing stopped short on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}}° of follow-through, and the target starts at {{faultLimit}}°.',
    },
    longFollowThrough: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} finished under control.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and a safer finish is the next step.',
      intermediate: 'Your follow-through ran too far on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your follow-through ran too far on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}}°, and the target ends at {{faultLimit}}°.',
    },
    tooSlow: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} had enough pace.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and pace comes with confidence.',
      intermediate: 'Your swing was under {{faultLimit}} {{unit}} on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your swing was under {{faultLimit}} {{unit}} on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}} {{unit}}.',
    },
    tooFast: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} were soft enough.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and touch comes with practice.',
      intermediate: 'Your swing was over {{faultLimit}} {{unit}} on {{faultCount}} of {{swingCount}}.',
      advanced: 'Your swing was over {{faultLimit}} {{unit}} on {{faultCount}} of {{swingCount}}. Those averaged {{faultMean}} {{unit}}.',
    },
  },
  praiseCue: 'Keep that swing',
  praise: {
    highQuality: {
      title: 'Lovely {{shots}}',
      body: 'Their quality averaged {{qualityScore}}, with {{greenCount}} of {{swingCount}} graded Best. Keep that swing.',
    },
    noFault: {
      title: 'Keep grooving your {{shots}}',
      body: 'Their quality averaged {{qualityScore}} over {{swingCount}} swings, and no one fault of technique stood out.',
    },
    // Grading version 1 stored this code for a score above the baseline, which shows no change.
    improved: {
      title: 'Your {{shots}}',
      body: 'Their quality averaged {{qualityScore}}, with {{greenCount}} of {{swingCount}} graded Best.',
    },
  },
  advice,
  generalAdvice,
  focus,
  drillSetup,
};
