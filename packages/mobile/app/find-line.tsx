export { LineSearchView as default } from "@/features/updates/components/LineSearchView";
