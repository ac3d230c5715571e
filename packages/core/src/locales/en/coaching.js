import advice from './coachingAdvice.js';

export default {
  title: {
    smoothness: 'Smooth out your {{shot}}',
    followThrough: 'Finish your {{shot}}',
    tooSlow: 'Commit to your {{shot}}',
    tooFast: 'Ease off your {{shot}}',
  },
  sideShot: { forehand: 'forehand {{shot}}', backhand: 'backhand {{shot}}' },
  body: {
    beginner: '{{evidence}} {{fundamental}}',
    intermediate: '{{evidence}} {{refinement}}',
    advanced: '{{evidence}} {{refinement}} {{routine}}',
  },
  evidence: {
    smoothness: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} flowed well.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and rhythm comes with practice.',
      intermediate: 'Your swing had a hitch on {{faultCount}} of {{swingCount}}.',
      advanced: 'Smoothness averaged {{componentScore}}, with {{faultCount}} of {{swingCount}} below target.',
    },
    followThrough: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} had a full finish.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and a full finish is the next step.',
      intermediate: 'Your swing stopped short on {{faultCount}} of {{swingCount}}.',
      advanced: 'Follow-through averaged {{componentScore}}, with {{faultCount}} of {{swingCount}} below target.',
    },
    tooSlow: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} had the right pace.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and pace comes with confidence.',
      intermediate: 'Your swing was short of pace on {{faultCount}} of {{swingCount}}.',
      advanced: 'Speed scored {{componentScore}}: {{faultCount}} of {{swingCount}} were slow, averaging {{speed}} {{unit}} against a target of {{referenceSpeed}}.',
    },
    tooFast: {
      beginner: 'Good work: {{successCount}} of {{swingCount}} had the right weight.',
      beginnerWithLittleSuccess: 'You put in {{swingCount}} of these, and touch comes with practice.',
      intermediate: 'You overhit {{faultCount}} of {{swingCount}}.',
      advanced: 'Speed scored {{componentScore}}: {{faultCount}} of {{swingCount}} were overhit, averaging {{speed}} {{unit}} against a target of {{referenceSpeed}}.',
    },
  },
  praise: {
    improved: {
      title: 'Your {{shots}} are improving',
      body: 'They averaged {{qualityScore}} over {{swingCount}} swings, {{scoreGain}} above your usual.',
      cue: 'Above your usual',
    },
    highQuality: {
      title: 'Lovely {{shots}}',
      body: 'They averaged {{qualityScore}}, with {{greenCount}} of {{swingCount}} in your best form. Keep that swing.',
      cue: 'Keep that swing',
    },
  },
  advice,
};
