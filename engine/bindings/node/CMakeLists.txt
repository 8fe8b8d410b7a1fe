set(NODE_MODULES_DIRECTORY ${PROJECT_SOURCE_DIR}/../node_modules)

add_library(undertone_node MODULE Addon.cpp NodeValue.cpp)
set_target_properties(undertone_node PROPERTIES
  PREFIX "" OUTPUT_NAME undertone SUFFIX .node LIBRARY_OUTPUT_DIRECTORY ${PROJECT_BINARY_DIR})
target_compile_definitions(undertone_node PRIVATE NAPI_VERSION=8 NAPI_CPP_EXCEPTIONS)
target_include_directories(undertone_node SYSTEM PRIVATE
  ${NODE_MODULES_DIRECTORY}/node-addon-api ${NODE_MODULES_DIRECTORY}/node-api-headers/include)
target_link_libraries(undertone_node PRIVATE undertone_engine)
if(APPLE)
  # The Node executable provides the Node-API symbols at load time.
  target_link_options(undertone_node PRIVATE -undefined dynamic_lookup)
endif()
