export { FollowUpsScreen as default } from '@/follow-ups/tab/FollowUpsScreen';
