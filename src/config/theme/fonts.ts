import { Caveat_600SemiBold } from "@expo-google-fonts/caveat/600SemiBold"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import fontAwesomeSolid from "@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf"
import { FONT_FAMILY } from "./typography"

export const FONT_SOURCES = {
    [FONT_FAMILY.regular]: Inter_400Regular,
    [FONT_FAMILY.semibold]: Inter_600SemiBold,
    [FONT_FAMILY.bold]: Inter_700Bold,
    [FONT_FAMILY.handwriting]: Caveat_600SemiBold,
    [FONT_FAMILY.icons]: fontAwesomeSolid,
}
