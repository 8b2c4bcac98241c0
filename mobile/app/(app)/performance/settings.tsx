export { ScoreSettingsScreen as default } from '@/src/features/performance/score-settings-screen';
