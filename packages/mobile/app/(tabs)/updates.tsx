export { UpdatesView as default } from "@/features/updates/components/UpdatesView";
