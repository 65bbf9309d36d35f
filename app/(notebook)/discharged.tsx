export { DischargedScreen as default } from '@/round/discharged/DischargedScreen';
