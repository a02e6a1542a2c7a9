export { ProgramChooser as default } from '@/components/program/ProgramChooser';
