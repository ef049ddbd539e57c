export { BackToTimeline as default } from '@/features/common/back-to-timeline';
