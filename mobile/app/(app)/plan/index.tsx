export { PlanScreen as default } from '@/src/features/plans/plan-screen';
