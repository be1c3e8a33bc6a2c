export { InvalidLinkRedirect as default } from "@/components/feedback";
