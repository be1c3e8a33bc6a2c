export { LicencesView as default } from "@/features/about/components/LicencesView";
