export { EditFavouritesView as default } from "@/features/favourites/components/EditFavouritesView";
