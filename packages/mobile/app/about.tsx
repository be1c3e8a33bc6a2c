export { AboutView as default } from "@/features/about/components/AboutView";
