export { RosterScreen as default } from '@/components/Roster/RosterScreen';
