from django.urls import path, re_path

from tiles import views

urlpatterns = [
    path("map/tiles/<slug:tileset_name>/<int:zoom>/<int:x>/<int:y>", views.serve_tile),
    path("map/pictures/<slug:place_id>/<slug:layout_name>.webp", views.serve_picture),
    re_path(r"^map/styles/(?P<color_scheme>light|dark)\.json$", views.serve_style),
    re_path(
        r"^map/glyphs/(?P<font_name>[\w-]{1,40})/(?P<glyph_range>\d{1,5}-\d{1,5})\.pbf$",
        views.serve_glyphs,
    ),
    re_path(
        r"^map/(?P<path>overview\.json|(?:sprites|maplibre)/\w[\w@.-]{1,40})$", views.serve_asset
    ),
    path("api/v1/map-config/", views.MapConfigView.as_view()),
]
