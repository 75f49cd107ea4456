import "./background";
import "expo-router/entry";
