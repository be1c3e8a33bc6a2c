export { PreferencesView as default } from "@/features/updates/components/PreferencesView";
