export { MatchesScreen as default } from '@/components/MatchLog/MatchesScreen';
