export { FollowUpsScreen as default } from '@/follow-ups/FollowUpsScreen';
