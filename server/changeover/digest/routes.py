from apiflask import APIBlueprint

blueprint = APIBlueprint("digest", __name__)
