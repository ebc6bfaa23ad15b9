export { RuleEditorScreen as default } from '@/components/rules/RuleEditorScreen';
